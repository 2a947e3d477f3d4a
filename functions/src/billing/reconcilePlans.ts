import {isEqual} from 'es-toolkit';

import {HOUR_MS} from '@domain';

import {
  defineInstanceState,
  getCollectionGroup,
  getParentWorkspaceId,
  waitForAll,
  type ServerContext,
} from '../server';
import {syncPlan} from './syncPlan';

/** A pass reads one document per workspace. A deployment starts a new instance, which runs one. */
const RECONCILE_INTERVAL_MS = HOUR_MS;

const getSchedule = defineInstanceState(() => ({nextRunAt: 0}));

/** Applies plan changes that were made outside the app. */
export async function reconcilePlans(context: ServerContext): Promise<void> {
  const {billing, clock, firestore} = context;
  const schedule = getSchedule(context);
  if (clock.now() < schedule.nextRunAt) {
    return;
  }
  const {docs} = await getCollectionGroup(firestore, 'plan').get();
  await waitForAll(
    docs.map(async snapshot => {
      const workspaceId = getParentWorkspaceId(snapshot.ref);
      if (!isEqual(await billing.getPlan(workspaceId), snapshot.data())) {
        await syncPlan({...context, workspaceId});
      }
    }),
  );
  schedule.nextRunAt = clock.now() + RECONCILE_INTERVAL_MS;
}
