import {CommandError, getLocalDate} from '@domain';

import {
  getCollection,
  loadPlan,
  loadWorkspace,
  retryOnConflict,
  type WorkspaceContext,
} from '../server';

const USAGE_KINDS = {
  call: {field: 'callCount', limitName: 'dailyCallCount', errorCode: 'dailyCallLimitReached'},
  message: {
    field: 'messageCount',
    limitName: 'dailyMessageCount',
    errorCode: 'dailyMessageLimitReached',
  },
} as const;

/**
 * Counts up to requestedCount outbound calls or messages against today's plan limit and returns the
 * granted count. Throws dailyCallLimitReached or dailyMessageLimitReached if nothing is left.
 */
export async function reserveDailyUsage(
  context: WorkspaceContext,
  kind: keyof typeof USAGE_KINDS,
  requestedCount = 1,
): Promise<number> {
  const {field, limitName, errorCode} = USAGE_KINDS[kind];
  const [{timezone}, plan] = await Promise.all([loadWorkspace(context), loadPlan(context)]);
  const limit = plan.limits[limitName];
  const usageRef = getCollection(context, 'dailyUsage').doc(
    getLocalDate(context.clock.now(), timezone),
  );

  return retryOnConflict(async () => {
    const snapshot = await usageRef.get();
    const usedCount = snapshot.data()?.[field] ?? 0;
    if (usedCount >= limit) {
      throw new CommandError(errorCode, `${field} ${usedCount} reached limit ${limit}`, {limit});
    }
    const grantedCount = Math.min(requestedCount, limit - usedCount);
    const usage = {[field]: usedCount + grantedCount};
    await (snapshot.exists
      ? usageRef.update(usage, {lastUpdateTime: snapshot.updateTime})
      : usageRef.create(usage));
    return grantedCount;
  });
}
