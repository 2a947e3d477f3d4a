import DataLoader from 'dataloader';
import {Mutex} from 'es-toolkit';

import {CommandError, getBulkDailyLimit, getLocalDate, type DailyUsage, type Plan} from '@domain';

import {
  commitGuardedWrite,
  defineInstanceState,
  getCollection,
  loadPlan,
  loadWorkspace,
  retryOnConflict,
  type WorkspaceContext,
} from '../server';

const MESSAGE_USAGE = {
  field: 'messageCount',
  limitName: 'dailyMessageCount',
  errorCode: 'dailyMessageLimitReached',
} as const;

const USAGE_KINDS = {
  call: {field: 'callCount', limitName: 'dailyCallCount', errorCode: 'dailyCallLimitReached'},
  message: MESSAGE_USAGE,
  campaignMessage: MESSAGE_USAGE,
} as const;

interface UsageRequest {
  kind: keyof typeof USAGE_KINDS;
  requestedCount: number;
}

/** Returns the usage after requests, and each request's granted count or refusal. */
function applyRequests(
  previousUsage: DailyUsage,
  requests: readonly UsageRequest[],
  {limits}: Plan,
) {
  const usage = {...previousUsage};
  const results = requests.map(({kind, requestedCount}) => {
    const {field, limitName, errorCode} = USAGE_KINDS[kind];
    const limit =
      kind === 'campaignMessage' ? getBulkDailyLimit(limits[limitName]) : limits[limitName];
    const usedCount = usage[field] ?? 0;
    if (usedCount >= limit) {
      return new CommandError(errorCode, `${field} ${usedCount} reached limit ${limit}`, {limit});
    }
    const grantedCount = Math.min(requestedCount, limit - usedCount);
    usage[field] = usedCount + grantedCount;
    return grantedCount;
  });
  return {usage, results};
}

async function commitRequests(context: WorkspaceContext, requests: readonly UsageRequest[]) {
  const [{timezone}, plan] = await Promise.all([loadWorkspace(context), loadPlan(context)]);
  const usageRef = getCollection(context, 'dailyUsage').doc(
    getLocalDate(context.clock.now(), timezone),
  );

  return retryOnConflict(async () => {
    const snapshot = await usageRef.get();
    const {usage, results} = applyRequests(snapshot.data() ?? {}, requests, plan);
    if (results.some(result => !(result instanceof CommandError))) {
      await commitGuardedWrite(snapshot, usage);
    }
    return results;
  });
}

/**
 * Every outbound call and message changes one document, and a dialer run places many calls at once.
 * An instance therefore has one commit in progress, and the requests that arrive during it share the next.
 */
const getUsageLoader = defineInstanceState(
  (context: WorkspaceContext) => {
    const mutex = new Mutex();
    return new DataLoader<UsageRequest, number>(
      requests => commitRequests(context, requests).finally(() => mutex.release()),
      {cache: false, batchScheduleFn: dispatchBatch => mutex.acquire().then(dispatchBatch)},
    );
  },
  ({workspaceId}) => workspaceId,
);

/**
 * Counts up to requestedCount outbound calls or messages against today's plan limit and returns the
 * granted count. Throws dailyCallLimitReached or dailyMessageLimitReached if nothing is left.
 */
export function reserveDailyUsage(
  context: WorkspaceContext,
  kind: UsageRequest['kind'],
  requestedCount = 1,
): Promise<number> {
  return getUsageLoader(context).load({kind, requestedCount});
}
