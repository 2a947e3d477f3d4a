import {buildKeywordRule, buildSegment} from '@dev/builders/supervision';

import {createRuleMatcher} from './keywordHit';

const findRuleHits = createRuleMatcher([buildKeywordRule({phrase: 'money back'})]);
const firstHalf = buildSegment({id: 'first', text: 'You get your money', durationMs: 2000});
const interjection = buildSegment({speaker: 'customer', text: 'Mm-hm', startMs: 1900});

function buildSecondHalf(startMs: number) {
  return buildSegment({id: 'second', text: 'back today', startMs});
}

it('gives a phrase that spans two segments a range in each', () => {
  const [ruleHit] = findRuleHits([buildSecondHalf(4000), firstHalf]);

  expect(ruleHit?.hit).toMatchObject({
    startMs: 0,
    ranges: [
      {segmentId: 'first', startIndex: 13, endIndex: 18},
      {segmentId: 'second', startIndex: 0, endIndex: 4},
    ],
  });
});

it('does not join the segments of two speakers', () => {
  const reply = buildSegment({speaker: 'customer', text: 'Back then?', startMs: 2000});

  expect(findRuleHits([firstHalf, reply])).toEqual([]);
});

it('does not join segments more than 15 s apart', () => {
  expect(findRuleHits([firstHalf, buildSecondHalf(17_001)])).toEqual([]);
});

it('joins continuous speech across an interjection', () => {
  expect(findRuleHits([firstHalf, interjection, buildSecondHalf(2500)])).toHaveLength(1);
});

it('does not join segments across a turn of the other speaker', () => {
  expect(findRuleHits([firstHalf, interjection, buildSecondHalf(5000)])).toEqual([]);
});

it('applies a rule to its speaker only', () => {
  const findCustomerHits = createRuleMatcher([buildKeywordRule({speaker: 'customer'})]);

  const ruleHits = findCustomerHits([
    buildSegment({speaker: 'agent', text: 'guarantee'}),
    buildSegment({speaker: 'customer', text: 'guarantee'}),
  ]);

  expect(ruleHits.map(({hit}) => hit.speaker)).toEqual(['customer']);
});
