import {SECOND_MS, type Call} from '@domain';

import {openAgentSession, type AgentSession} from './openAgentSession';
import {POLL_INTERVAL_MS} from './traffic.config';
import type {TrafficContext} from './TrafficContext';
import {sampleConversation} from '../seed/northwind/conversations';

function sleepSeconds({random, sleep}: TrafficContext, min: number, max: number): Promise<void> {
  return sleep(random.sampleInteger(min * SECOND_MS, max * SECOND_MS));
}

/** The customer's lines are skipped for a customer whom the console controls. */
async function speakLines(
  context: TrafficContext,
  call: Call,
  agentLegId: string,
  lines: string[],
): Promise<void> {
  const isSimulatedCustomer = context.customerPhones.includes(call.customerPhone ?? '');
  for (const [index, line] of lines.entries()) {
    await sleepSeconds(context, 3, 5);
    const isAgentLine = index % 2 === 0;
    if (!context.signal.aborted && (isAgentLine || isSimulatedCustomer)) {
      const legId = isAgentLine ? agentLegId : call.customerLeg.id;
      await context.sleep(await context.carrier.speakLine(legId, line));
    }
  }
}

async function handleOffer(context: TrafficContext, session: AgentSession): Promise<void> {
  await sleepSeconds(context, 2, 6);
  const callId = session.getRingingCallId();
  const call = callId && !context.signal.aborted ? await session.loadCall(callId) : null;
  if (!call?.offer) {
    return;
  }
  const {token} = await session.runCommand('answerCall', {callId: call.id, offerId: call.offer.id});
  const agentLegId = await context.carrier.connectVoiceSession(token);
  const {lines, disposition, note} = sampleConversation(context.random, call);
  try {
    await speakLines(context, call, agentLegId, lines);
    await session.runCommand('endCall', {callId: call.id});
  } finally {
    await sleepSeconds(context, 4, 12);
    await session.saveWrapUp({callId: call.id, disposition, note});
  }
}

/** Keeps the member available and handles their offers until the run stops. */
export async function runSimulatedAgent(context: TrafficContext, userId: string): Promise<void> {
  const session = await openAgentSession(context, userId);
  try {
    await session.requestStatus('available');
    while (!context.signal.aborted) {
      if (session.getRingingCallId()) {
        await handleOffer(context, session).catch(context.reportError);
      }
      await context.sleep(POLL_INTERVAL_MS);
    }
    await session.requestStatus('offline');
  } finally {
    await session.close();
  }
}
