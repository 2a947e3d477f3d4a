import {SECOND_MS, type Call, type CallLogEntry} from '@domain';
import type {TimelineItem} from '@shared/components';
import {i18n, type TranslationKey} from '@shared/i18n';
import {formatDuration} from '@shared/utils';

const ENTRY_STYLES: Record<CallLogEntry['type'], Pick<TimelineItem, 'icon' | 'tone'>> = {
  received: {icon: 'phone-incoming', tone: 'primary'},
  dialed: {icon: 'phone-outgoing', tone: 'primary'},
  afterHours: {icon: 'weather-night', tone: 'warning'},
  menuEntered: {icon: 'sitemap-outline', tone: 'accent'},
  digitPressed: {icon: 'dialpad', tone: 'accent'},
  menuTimedOut: {icon: 'timer-off-outline', tone: 'warning'},
  queued: {icon: 'account-clock-outline', tone: 'primary'},
  requeued: {icon: 'account-clock-outline', tone: 'warning'},
  overflowed: {icon: 'call-split', tone: 'warning'},
  callbackOffered: {icon: 'phone-return', tone: 'accent'},
  callbackAccepted: {icon: 'phone-return', tone: 'success'},
  callbackDeclined: {icon: 'phone-return', tone: 'neutral'},
  voicemailStarted: {icon: 'voicemail', tone: 'warning'},
  rang: {icon: 'phone-ring', tone: 'primary'},
  declined: {icon: 'phone-missed', tone: 'danger'},
  ringTimedOut: {icon: 'phone-missed', tone: 'danger'},
  answered: {icon: 'phone-in-talk', tone: 'success'},
  transferred: {icon: 'phone-forward', tone: 'accent'},
  held: {icon: 'pause', tone: 'warning'},
  resumed: {icon: 'play', tone: 'success'},
  recordingPaused: {icon: 'pause-circle-outline', tone: 'warning'},
  recordingResumed: {icon: 'record-circle-outline', tone: 'success'},
  mediaLost: {icon: 'access-point-network-off', tone: 'danger'},
  mediaRestored: {icon: 'access-point-network', tone: 'success'},
  monitored: {icon: 'headphones', tone: 'accent'},
  ended: {icon: 'phone-hangup', tone: 'neutral'},
};

function getTitleKey(entry: CallLogEntry): TranslationKey {
  switch (entry.type) {
    case 'monitored':
      return `callDetail.callEvents.monitored.${entry.mode}`;
    case 'ended':
      return `callDetail.callEvents.ended.${entry.reason}`;
    default:
      return `callDetail.callEvents.${entry.type}`;
  }
}

/** Each item's time is the time since the call started. */
export function describeCallEvents({callEvents, startedAt}: Call): TimelineItem[] {
  return callEvents.map(entry => ({
    ...ENTRY_STYLES[entry.type],
    title: i18n.t(getTitleKey(entry), {replace: entry}),
    subtitle:
      entry.type === 'digitPressed' && !entry.isValid
        ? i18n.t('callDetail.callEvents.invalidDigit')
        : undefined,
    time: formatDuration((entry.at - startedAt) / SECOND_MS),
  }));
}
