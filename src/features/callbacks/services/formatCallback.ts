import {upperFirst} from 'es-toolkit';

import {
  getLocalDate,
  MAX_CALLBACK_ATTEMPT_COUNT,
  MINUTE_MS,
  SECOND_MS,
  type Callback,
  type EpochMs,
} from '@domain';
import {getCustomerName} from '@features/call';
import {i18n} from '@shared/i18n';
import {
  formatDayAndTime,
  formatDurationUnits,
  formatRelativeTime,
  formatTimeOfDay,
  getDeviceTimezone,
  getFirstName,
  joinDetails,
} from '@shared/utils';

export function formatCallbackName({contactName, contactPhone}: Callback): string {
  return getCustomerName({contactName, customerPhone: contactPhone});
}

/** A callback that failed before its last attempt had a blocked or do-not-call number. */
export function isUndialable({state, attemptCount}: Callback): boolean {
  return state === 'failed' && attemptCount < MAX_CALLBACK_ATTEMPT_COUNT;
}

function formatDueTime(dueAt: EpochMs, now: EpochMs): string {
  if (dueAt > now) {
    const timezone = getDeviceTimezone();
    const isToday = getLocalDate(dueAt, timezone) === getLocalDate(now, timezone);
    return isToday
      ? i18n.t('callbacks.summary.due', {time: formatTimeOfDay(dueAt, timezone)})
      : formatDayAndTime(dueAt, timezone, now);
  }
  const duration = formatDurationUnits((now - dueAt) / SECOND_MS, 1);
  return now - dueAt < MINUTE_MS
    ? i18n.t('callbacks.summary.dueNow')
    : i18n.t('callbacks.summary.overdue', {duration});
}

function formatPendingStatus(callback: Callback, viewerId: string, now: EpochMs): string {
  const {waitingCallId, dueAt, requestedAt, attemptCount, ownerId, ownerName} = callback;
  if (waitingCallId !== null) {
    return i18n.t('callbacks.summary.waiting');
  }
  const isLastAttempt = attemptCount === MAX_CALLBACK_ATTEMPT_COUNT - 1;
  const hasOtherOwner = ownerId !== null && ownerId !== viewerId;
  return joinDetails(
    dueAt === null
      ? i18n.t('callbacks.summary.asked', {time: formatRelativeTime(requestedAt, now)})
      : formatDueTime(dueAt, now),
    attemptCount > 0 && i18n.t(`callbacks.summary.${isLastAttempt ? 'lastTry' : 'secondTry'}`),
    hasOtherOwner && i18n.t('callbacks.summary.owner', {name: getFirstName(ownerName ?? '')}),
  );
}

function formatStatus(callback: Callback, viewerId: string, now: EpochMs): string {
  const {state, claimedBy, attemptCount} = callback;
  const name = getFirstName(callback.claimedByName ?? '');
  switch (state) {
    case 'pending':
      return formatPendingStatus(callback, viewerId, now);
    case 'claimed':
      return claimedBy === viewerId
        ? i18n.t('callbacks.summary.claimedBySelf')
        : i18n.t('callbacks.summary.claimedByOther', {name});
    case 'done':
      return claimedBy === null
        ? i18n.t('callbacks.summary.calledAgain')
        : i18n.t('callbacks.summary.reachedBy', {name});
    case 'failed':
      return isUndialable(callback)
        ? i18n.t('callbacks.summary.undialable')
        : i18n.t('callbacks.summary.attempts', {count: attemptCount});
  }
}

/** "Billing · due 10:30 · 2nd try" */
export function formatCallbackSummary(callback: Callback, viewerId: string, now: EpochMs): string {
  return upperFirst(joinDetails(callback.queueName, formatStatus(callback, viewerId, now)));
}
