import {
  DO_NOT_CALL_DISPOSITION_ID,
  NO_DISPOSITION_ID,
  SECOND_MS,
  type Call,
  type CallDirection,
  type CallEndReason,
  type Disposition,
} from '@domain';
import type {IconName} from '@shared/components';
import {i18n} from '@shared/i18n';
import type {Tone} from '@shared/theme';
import {formatDuration, getFirstName, joinDetails} from '@shared/utils';

interface CallResult {
  label: string;
  tone: Tone;
  icon: IconName;
  iconTone: Tone;
}

const DIRECTION_STYLES = {
  inbound: {icon: 'phone-incoming', iconTone: 'primary'},
  outbound: {icon: 'phone-outgoing', iconTone: 'success'},
} as const;

const DISPOSITION_TONES: Record<string, Tone> = {
  followUp: 'primary',
  [DO_NOT_CALL_DISPOSITION_ID]: 'warning',
};

const UNANSWERED_STYLES = {
  voicemail: {icon: 'voicemail', tone: 'warning'},
  callback: {icon: 'phone-return', tone: 'accent'},
  missed: {icon: 'phone-missed', tone: 'danger'},
  message: {icon: 'phone-message', tone: 'neutral'},
  busy: {icon: 'phone-outgoing', tone: 'neutral'},
  noAnswer: {icon: 'phone-outgoing', tone: 'neutral'},
  answeringMachine: {icon: 'phone-outgoing', tone: 'neutral'},
  cancelled: {icon: 'phone-outgoing', tone: 'neutral'},
  abandoned: {icon: 'phone-remove', tone: 'danger'},
  failed: {icon: 'phone-alert', tone: 'danger'},
} as const;
type UnansweredResult = keyof typeof UNANSWERED_STYLES;

const RESULTS_BY_END_REASON: Partial<Record<CallEndReason, UnansweredResult>> = {
  callbackRequested: 'callback',
  message: 'message',
  busy: 'busy',
  answeringMachine: 'answeringMachine',
  agentHangup: 'cancelled',
  leadAbandoned: 'abandoned',
  agentLost: 'failed',
  failed: 'failed',
};
const DEFAULT_RESULTS: Record<CallDirection, UnansweredResult> = {
  inbound: 'missed',
  outbound: 'noAnswer',
};

export function getDispositionLabel(dispositions: Disposition[], dispositionId: string): string {
  if (dispositionId === NO_DISPOSITION_ID) {
    return i18n.t('history.noDisposition');
  }
  const disposition = dispositions.find(({id}) => id === dispositionId);
  return disposition?.label ?? i18n.t('history.unknownDisposition');
}

function getDispositionTone(dispositions: Disposition[], dispositionId: string): Tone {
  const isConversion = dispositions.find(({id}) => id === dispositionId)?.isConversion;
  return isConversion ? 'success' : (DISPOSITION_TONES[dispositionId] ?? 'neutral');
}

function getUnansweredResult({voicemail, endReason, direction}: Call): UnansweredResult {
  if (voicemail) {
    return 'voicemail';
  }
  return (endReason && RESULTS_BY_END_REASON[endReason]) ?? DEFAULT_RESULTS[direction];
}

/** The disposition of an answered call, or else how the call ended. */
export function describeCallResult(call: Call, dispositions: Disposition[]): CallResult {
  const directionStyle = DIRECTION_STYLES[call.direction];
  if (call.endedAt === null) {
    return {...directionStyle, label: i18n.t('history.results.live'), tone: 'success'};
  }
  if (call.answeredAt === null) {
    const result = getUnansweredResult(call);
    const style = UNANSWERED_STYLES[result];
    return {...style, iconTone: style.tone, label: i18n.t(`history.results.${result}`)};
  }
  if (call.disposition === null) {
    return {...directionStyle, label: i18n.t('history.results.wrapUp'), tone: 'neutral'};
  }
  return {
    ...directionStyle,
    label: getDispositionLabel(dispositions, call.disposition),
    tone: getDispositionTone(dispositions, call.disposition),
  };
}

/** "Maya · 4:52", "Billing · waited 1:10" or "after hours · 0:34" */
export function formatCallSummary(call: Call): string {
  const {agentName, voicemail, waitSeconds} = call;
  if (call.answeredAt !== null) {
    return joinDetails(getFirstName(agentName), formatDuration(call.durationSeconds));
  }
  return joinDetails(
    agentName ? getFirstName(agentName) : call.queueName,
    call.isAfterHours && i18n.t('history.afterHours'),
    voicemail
      ? formatDuration(voicemail.recording.durationMs / SECOND_MS)
      : waitSeconds > 0 && i18n.t('history.waited', {duration: formatDuration(waitSeconds)}),
  );
}
