import {once} from 'es-toolkit';

/** Loaded on first use, so that functions that never see a transcript do not pay for the model. */
const loadPipeline = once(async () => {
  const [{default: createPipeline}, {default: model}] = await Promise.all([
    import('wink-nlp'),
    import('wink-eng-lite-web-model'),
  ]);
  return createPipeline(model, ['sbd', 'negation', 'sentiment']);
});

/** Scores English text from -1 (negative) to 1 (positive). */
export async function scoreSentiment(text: string): Promise<number> {
  const pipeline = await loadPipeline();
  return Number(pipeline.readDoc(text).out(pipeline.its.sentiment));
}
