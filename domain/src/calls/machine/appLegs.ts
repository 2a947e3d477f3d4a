import {closeSpans, createSequenceId, type Draft} from './transition';
import type {AppLeg} from '../callLeg';
import {MEDIA_CONNECT_TIMEOUT_MS} from '../calls.config';

/** The command handler creates the leg at the carrier, when it issues the voice session. */
export function addAppLeg(draft: Draft, fields: Pick<AppLeg, 'userId'> & Partial<AppLeg>): void {
  draft.call.appLegs.push({
    id: createSequenceId(draft),
    monitorMode: null,
    state: 'connecting',
    deadline: draft.now + MEDIA_CONNECT_TIMEOUT_MS,
    standingReference: null,
    mediaChangedAt: 0,
    mediaEventIds: [],
    ...fields,
  });
}

export function closeMonitorSpan({call, now}: Draft, supervisorId: string): void {
  const spans = call.monitorLog.filter(span => span.supervisorId === supervisorId);
  closeSpans(spans, now);
}

export function endAppLeg(draft: Draft, leg: AppLeg): void {
  leg.state = 'ended';
  leg.deadline = null;
  leg.mediaEventIds = [];
  closeMonitorSpan(draft, leg.userId);
}
