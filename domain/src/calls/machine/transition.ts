import type {CallConfig} from './callConfig';
import type {CallbackAction} from '../../callbacks/applyCallbackAction';
import {SECOND_MS, type EpochMs} from '../../common';
import {
  formatClientReference,
  type LegCommand,
  type LegCommandName,
  type TelephonyParams,
} from '../../telephony';
import type {Call, TimeSpan} from '../call';
import type {CallLogDetails} from '../callLog';
import {MAX_CALL_LOG_LENGTH} from '../calls.config';
import {isSpanOpen} from '../callSelectors';
import {formatCarrierId} from '../createCall';

export interface CallTransition {
  /** The next call. A timer must send deadlineReached at its nextDeadline. */
  call: Call;
  /** To run in order, after the commit. */
  commands: LegCommand[];
  callbackActions: CallbackAction[];
}

/** The transition under construction. Its call is a private copy, which the steps mutate. */
export interface Draft extends CallTransition {
  config: CallConfig;
  now: EpochMs;
}

type CommandFields<Name extends LegCommandName> = Omit<
  TelephonyParams<Name>,
  'commandId' | 'clientReference'
> & {clientReference?: string};

export function getCallReference({workspaceId, id}: Pick<Call, 'workspaceId' | 'id'>): string {
  return formatClientReference({workspaceId, documentId: id});
}

export function createSequenceId({call}: Draft): string {
  call.sequenceNumber += 1;
  return formatCarrierId(call, call.sequenceNumber);
}

/** Returns the commandId. */
export function issueCommand<Name extends LegCommandName>(
  draft: Draft,
  name: Name,
  fields: CommandFields<Name>,
): string {
  const commandId = createSequenceId(draft);
  const params = {commandId, clientReference: getCallReference(draft.call), ...fields};
  draft.commands.push({name, params} as LegCommand);
  return commandId;
}

export function appendLogEntry({call, now}: Draft, details: CallLogDetails): void {
  if (call.callEvents.length < MAX_CALL_LOG_LENGTH || details.type === 'ended') {
    call.callEvents.push({...details, at: now});
  }
}

export function closeSpans(spans: TimeSpan[], now: EpochMs): void {
  for (const span of spans.filter(isSpanOpen)) {
    span.endedAt = now;
  }
}

export function getElapsedSeconds(from: EpochMs, to: EpochMs): number {
  return Math.max(0, Math.round((to - from) / SECOND_MS));
}
