import {groupBy, sortBy} from 'es-toolkit';

import {
  ANALYSIS_DELAY_MS,
  parseClientReference,
  type TelephonyEvent,
  type TelephonyEventOf,
} from '@domain';

import {storeSegment} from './storeSegment';
import {requestAnalysis} from '../review/analysisRequests';
import {retryOnConflict, waitForAll, type ServerContext} from '../server';

async function handleSegmentEvent(
  serverContext: ServerContext,
  event: TelephonyEventOf<'transcript.segment'>,
): Promise<void> {
  const reference = parseClientReference(event.clientReference);
  if (!reference) {
    return;
  }
  const context = {...serverContext, workspaceId: reference.workspaceId};
  const receivedAt = context.clock.now();
  const call = await retryOnConflict(() => storeSegment(context, reference.documentId, event));
  // After ANALYSIS_DELAY_MS, a call that was read as live may have been analyzed before the commit.
  const isCommitLate = context.clock.now() - receivedAt >= ANALYSIS_DELAY_MS;
  if (call && (call.endedAt !== null || isCommitLate)) {
    await requestAnalysis(context, call.id);
  }
}

/** Handles each call's segments in sequence, and different calls in parallel. */
export function handleSegmentEvents(
  context: ServerContext,
  events: TelephonyEvent[],
): Promise<void> {
  const segmentEvents = events.filter(event => event.type === 'transcript.segment');
  const eventsByCall = groupBy(segmentEvents, ({clientReference}) => clientReference ?? '');
  return waitForAll(
    Object.values(eventsByCall).map(async callEvents => {
      for (const event of sortBy(callEvents, ['startedAt'])) {
        await handleSegmentEvent(context, event);
      }
    }),
  );
}
