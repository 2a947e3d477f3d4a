import {CURRENT_DOCUMENT_ID, type SaleModel} from '@domain';

import {MAX_SAMPLE_COUNT, TRAINING_INTERVAL_MS} from './saleModel.config';
import {trainSaleModel} from './trainSaleModel';
import {
  getCollection,
  getCollectionGroup,
  getParentWorkspaceId,
  getWorkspaceRef,
  loadDocuments,
  scheduleTimer,
  waitForAll,
  type ServerContext,
  type WorkspaceContext,
  type WorkspaceScope,
} from '../../server';

export const TRAINING_TIMER_NAME = 'retrainSaleModel';

export function getSaleModelRef(scope: WorkspaceScope) {
  return getCollection(scope, 'saleModels').doc(CURRENT_DOCUMENT_ID);
}

export async function loadSaleModel(scope: WorkspaceScope): Promise<SaleModel | null> {
  return (await getSaleModelRef(scope).get()).data()?.model ?? null;
}

/** Clears hasNewSamples before it reads, so a sample that arrives meanwhile sets it again. */
export async function retrainSaleModel(context: WorkspaceContext): Promise<void> {
  const modelRef = getSaleModelRef(context);
  if (!(await getWorkspaceRef(context).get()).exists) {
    return;
  }
  await modelRef.set({hasNewSamples: false}, {merge: true});
  const samples = await loadDocuments(
    getCollection(context, 'saleSamples').orderBy('at', 'desc').limit(MAX_SAMPLE_COUNT),
  );
  await modelRef.update({model: trainSaleModel(samples), trainedAt: context.clock.now()});
}

/** Schedules a training for each model that has new samples and is TRAINING_INTERVAL_MS old. */
export async function scheduleDueTrainings(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const {docs} = await getCollectionGroup(context.firestore, 'saleModels')
    .where('hasNewSamples', '==', true)
    .select('trainedAt')
    .get();
  await waitForAll(
    docs
      .filter(snapshot => now - (snapshot.get('trainedAt') ?? 0) >= TRAINING_INTERVAL_MS)
      .map(({id, ref}) =>
        scheduleTimer(
          {...context, workspaceId: getParentWorkspaceId(ref)},
          {name: TRAINING_TIMER_NAME, workload: 'bulk', documentId: id},
        ),
      ),
  );
}
