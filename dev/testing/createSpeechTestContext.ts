import {getCallReference, type KeywordRule, type TelephonyEventOf} from '@domain';

import {createQueueTestContext} from './calls';
import type {TestContextOptions} from './createTestContext';
import {storeKeywordRules} from '../builders/storeKeywordRules';
import {buildKeywordRule} from '../builders/supervision';

type SegmentEvent = TelephonyEventOf<'transcript.segment'>;

/** A connected call of the agent maya, the supervisor sofia and, by default, one live rule. */
export async function createSpeechTestContext(
  options: TestContextOptions & {rules?: KeywordRule[]} = {},
) {
  const context = await createQueueTestContext(options);
  const {driver, carrier, clock, maya, workspace} = context;
  const sofia = await workspace.addUser({id: 'sofia', name: 'Sofia Marchetti', role: 'supervisor'});
  await storeKeywordRules(workspace, options.rules ?? [buildKeywordRule()]);
  const callId = await driver.receiveCall();
  const legIds = {agent: await driver.answerCall(maya, callId), customer: callId};
  const clientReference = getCallReference(await driver.getCall(callId));
  let eventCount = 0;

  /** Speaks through the carrier, and advances the clock to the end of the line. */
  function speakLine(speaker: keyof typeof legIds, text: string): Promise<void> {
    return context.advanceClock(carrier.speakLine(legIds[speaker], text));
  }

  /** A segment of the agent that the test delivers itself. */
  function buildSegmentEvent(text: string, overrides: Partial<SegmentEvent> = {}): SegmentEvent {
    return {
      type: 'transcript.segment',
      eventId: `segment-${++eventCount}`,
      occurredAt: clock.now(),
      commandId: null,
      clientReference,
      legId: legIds.agent,
      startedAt: clock.now(),
      durationMs: 1000,
      text,
      ...overrides,
    };
  }

  return {...context, sofia, callId, speakLine, buildSegmentEvent};
}
