import {compact} from 'es-toolkit';

import {MAX_CALLBACK_ATTEMPT_COUNT, type Callback, type EpochMs} from '@domain';
import type {TimelineItem} from '@shared/components';
import {i18n} from '@shared/i18n';
import {formatDayAndTime, formatRelativeTime, getDeviceTimezone, joinDetails} from '@shared/utils';

import {isUndialable} from './formatCallback';

function formatStepInstant(at: EpochMs | null, now: EpochMs): string | undefined {
  return at === null ? undefined : formatDayAndTime(at, getDeviceTimezone(), now);
}

function buildOriginItem(callback: Callback, now: EpochMs): TimelineItem {
  const subtitle = joinDetails(formatStepInstant(callback.requestedAt, now), callback.queueName);
  if (callback.kind === 'queue') {
    return {title: i18n.t('callbacks.timeline.requested'), subtitle, icon: 'phone-incoming'};
  }
  const title = i18n.t('callbacks.timeline.scheduled', {name: callback.ownerName ?? ''});
  return {title, subtitle, icon: 'calendar-clock-outline'};
}

function buildAttemptsItem({state, attemptCount, claimedBy}: Callback): TimelineItem | null {
  const wasLastAttemptAnswered = state === 'done' && claimedBy !== null;
  const count = wasLastAttemptAnswered ? attemptCount - 1 : attemptCount;
  if (count <= 0) {
    return null;
  }
  const maxCount = MAX_CALLBACK_ATTEMPT_COUNT;
  return {
    title: i18n.t('callbacks.timeline.unanswered'),
    subtitle: i18n.t('callbacks.timeline.unansweredCount', {count, maxCount}),
    icon: 'phone-missed',
    tone: 'warning',
  };
}

function buildPendingItem(callback: Callback, now: EpochMs): TimelineItem {
  const {waitingCallId, dueAt, attemptCount} = callback;
  if (waitingCallId !== null) {
    return {
      title: i18n.t('callbacks.timeline.waiting'),
      subtitle: i18n.t('callbacks.timeline.waitingHint'),
      icon: 'timer-sand',
      tone: 'warning',
    };
  }
  if (dueAt === null) {
    return {title: i18n.t('callbacks.timeline.ready'), icon: 'phone-clock', tone: 'accent'};
  }
  const time = formatRelativeTime(dueAt, now);
  return {
    title: i18n.t(`callbacks.timeline.${attemptCount > 0 && dueAt > now ? 'retry' : 'due'}`, {
      time,
    }),
    subtitle: formatStepInstant(dueAt, now),
    icon: 'phone-clock',
    tone: 'accent',
  };
}

function buildStateItem(callback: Callback, now: EpochMs): TimelineItem {
  const name = callback.claimedByName ?? '';
  const subtitle = formatStepInstant(callback.closedAt, now);
  switch (callback.state) {
    case 'pending':
      return buildPendingItem(callback, now);
    case 'claimed': {
      const title = i18n.t('callbacks.timeline.claimed', {name});
      return {title, icon: 'phone-in-talk', tone: 'success'};
    }
    case 'done': {
      const title = i18n.t(`callbacks.timeline.${name ? 'reached' : 'calledAgain'}`, {name});
      return {title, subtitle, icon: 'check', tone: 'success'};
    }
    case 'failed': {
      const title = i18n.t(
        `callbacks.timeline.${isUndialable(callback) ? 'undialable' : 'failed'}`,
      );
      return {title, subtitle, icon: 'close', tone: 'danger'};
    }
  }
}

export function buildCallbackTimeline(callback: Callback, now: EpochMs): TimelineItem[] {
  return compact([
    buildOriginItem(callback, now),
    buildAttemptsItem(callback),
    buildStateItem(callback, now),
  ]);
}
