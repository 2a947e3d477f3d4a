import type {CallEventOf} from './callEvent';
import {getElapsedSeconds, type Draft} from './transition';
import {getCallbackId} from '../../callbacks/callback';
import type {EpochMs} from '../../common';
import {NO_DISPOSITION_ID} from '../../workspace/workspace';
import {getHandlings} from '../callSelectors';
import type {CallHandling} from '../callVisit';

/** Releases the agent. It has no effect on a wrap-up that has already closed. */
export function closeWrapUp(handling: CallHandling, closedAt: EpochMs): void {
  const {endedAt, wrapUpDeadline} = handling;
  if (endedAt !== null && wrapUpDeadline !== null) {
    handling.wrapUpSeconds = getElapsedSeconds(endedAt, Math.min(closedAt, wrapUpDeadline));
    handling.wrapUpDeadline = null;
    handling.disposition ??= NO_DISPOSITION_ID;
  }
}

function scheduleCallback(draft: Draft, handling: CallHandling, dueAt: EpochMs): void {
  const {customerPhone: contactPhone, visits} = draft.call;
  if (contactPhone === null) {
    return;
  }
  // The call may since have been transferred to a queue that is not this agent's.
  const visitIndex = visits.findIndex(visit => visit.handling === handling);
  const queueVisits = visits.slice(0, visitIndex + 1).filter(visit => visit.queueId !== null);
  const {queueId = null, queueName = null} = queueVisits.at(-1) ?? {};
  const {agentId: ownerId, agentName: ownerName} = handling;
  draft.callbackActions.push({
    type: 'schedule',
    callbackId: getCallbackId('scheduled', queueId ?? ownerId, contactPhone),
    fields: {contactPhone, queueId, queueName, requestedAt: draft.now, dueAt, ownerId, ownerName},
  });
}

/** Applies to the agent's latest finished conversation, also after its wrap-up has timed out. */
export function saveWrapUp(draft: Draft, event: CallEventOf<'wrapUpSaved'>): void {
  const {userId, disposition, note, callbackAt, savedAt} = event;
  const handlings = getHandlings(draft.call).filter(
    ({agentId, endedAt}) => agentId === userId && endedAt !== null,
  );
  const handling = handlings.at(-1);
  const isApplied = handlings.some(({wrapUpSavedAt}) => (wrapUpSavedAt ?? -1) >= savedAt);
  if (!handling || isApplied) {
    return;
  }
  handling.disposition = disposition?.id ?? NO_DISPOSITION_ID;
  handling.isConversion = disposition?.isConversion ?? false;
  handling.note = note.trim() || null;
  handling.wrapUpSavedAt = savedAt;
  closeWrapUp(handling, savedAt);
  if (callbackAt !== null) {
    scheduleCallback(draft, handling, callbackAt);
  }
}
