import {groupBy, meanBy, minBy, sortBy, sumBy, uniq} from 'es-toolkit';

import {
  DEFAULT_QUEUE_SETTINGS,
  listIdleMembers,
  SECOND_MS,
  type EpochMs,
  type Queue,
  type QueueEntry,
  type User,
} from '@domain';

export interface QueueStatus {
  queue: Queue;
  entries: QueueEntry[];
  /** The enqueuedAt of the longest-waiting caller. */
  waitingSince: EpochMs | null;
  availableCount: number;
}

export function getWaitingSince(entries: QueueEntry[]): EpochMs | null {
  return minBy(entries, ({enqueuedAt}) => enqueuedAt)?.enqueuedAt ?? null;
}

/** Returns the queues with the longest wait first. Those without callers keep their order. */
export function listQueueStatuses(
  queues: Queue[],
  allEntries: QueueEntry[],
  users: User[],
): QueueStatus[] {
  const entriesByQueueId = groupBy(allEntries, ({queueId}) => queueId);
  const statuses = queues.map(queue => {
    const entries = entriesByQueueId[queue.id] ?? [];
    const availableCount = listIdleMembers(queue, users).length;
    return {queue, entries, waitingSince: getWaitingSince(entries), availableCount};
  });
  return sortBy(statuses, [({waitingSince}) => waitingSince ?? Infinity]);
}

/** True once a caller's wait, in whole seconds, exceeds the queue's serviceLevelSeconds. */
export function isOverTarget({queue, waitingSince}: QueueStatus, now: EpochMs): boolean {
  return (
    waitingSince !== null &&
    Math.floor((now - waitingSince) / SECOND_MS) > queue.serviceLevelSeconds
  );
}

export interface ServiceLevelTarget {
  share: number;
  /** Null if the queues' serviceLevelSeconds differ. */
  seconds: number | null;
}

/** Weights each queue's target by its offered calls, as the combined service level does. */
export function combineTargets(
  queues: Queue[],
  getOfferedCount: (queue: Queue) => number,
): ServiceLevelTarget {
  const targets = queues.length > 0 ? queues : [DEFAULT_QUEUE_SETTINGS];
  const [seconds = null, ...otherSeconds] = uniq(targets.map(queue => queue.serviceLevelSeconds));
  const offeredCount = sumBy(queues, getOfferedCount);
  const share =
    offeredCount > 0
      ? sumBy(queues, queue => queue.serviceLevelTarget * getOfferedCount(queue)) / offeredCount
      : meanBy<(typeof targets)[number]>(targets, queue => queue.serviceLevelTarget);
  return {share, seconds: otherSeconds.length === 0 ? seconds : null};
}

/** A service level this many percentage points below its target is shown as critical. */
const CRITICAL_SHORTFALL_POINTS = 15;

/** Compares whole percentages, so that the tone agrees with the displayed figures. */
export function getServiceLevelTone(serviceLevel: number | null, targetShare: number) {
  const shortfall = Math.round(targetShare * 100) - Math.round((serviceLevel ?? 1) * 100);
  if (shortfall <= 0) {
    return 'success';
  }
  return shortfall < CRITICAL_SHORTFALL_POINTS ? 'warning' : 'danger';
}
