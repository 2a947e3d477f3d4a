import {SECOND_MS, WRAP_UP_TIMEOUT_MS} from '@domain';

import {advanceRandomSeconds, type PhaseContext} from './PhaseContext';
import {sampleConversation, type Conversation} from '../northwind/conversations';
import {BILLING_QUEUE, SUPPORT_QUEUE} from '../northwind/queues';

const HOLD_PROBABILITY = 0.22;
const TRANSFER_PROBABILITY = 0.08;

/** Pairs of an agent's and a customer's line that fit after the opening of any conversation. */
// prettier-ignore
const OPTIONAL_EXCHANGES = [
  ['Could you confirm the email address on your account?', 'Sure. It’s my work address, the one that you usually write to.'],
  ['And can I check the postcode of your office, please?', 'One moment, we moved last year. It’s the one on our latest order.'],
  ['Are you the main contact for this account?', 'Yes, I am. My colleague looks after it when I’m away.'],
  ['How many people on your team use Northwind at the moment?', 'It varies a little, but most of the office is in there every day.'],
  ['Thank you. Give me a second while I open your account.', 'No problem, take your time.'],
  ['Is this the best number to reach you on if we get cut off?', 'Yes, this one is fine. I have it with me all day.'],
];

const TRANSFER_CONVERSATION: Conversation = {
  lines: [
    'Thank you for calling Northwind support. How can I help?',
    'Hello, I have a question about our bill.',
    'Our billing team can help with that. I’ll put you through now, thank you.',
  ],
  disposition: 'followUp',
  note: 'Billing question. Transferred.',
  weight: 1,
};

function speakLines(context: PhaseContext, lines: string[]): void {
  for (const [index, text] of lines.entries()) {
    advanceRandomSeconds(context, 1, 3);
    context.simulation.speakLine(index % 2 === 0 ? 'agent' : 'customer', text);
  }
}

function simulateHold(context: PhaseContext, userId: string): void {
  speakLines(context, ['May I put you on hold while I check?', 'Yes, go ahead.']);
  context.simulation.applyEvent({type: 'holdChanged', userId, isHeld: true});
  advanceRandomSeconds(context, 15, 100);
  context.simulation.applyEvent({type: 'holdChanged', userId, isHeld: false});
}

/** The clock does not advance, because a transferred call continues during the wrap-up. */
function saveWrapUp(context: PhaseContext, userId: string, conversation: Conversation): void {
  const {dispositions, plan, random, roster, simulation} = context;
  const wrapUpMs = Math.min(WRAP_UP_TIMEOUT_MS, random.sampleLogNormal(32 * SECOND_MS, 0.5));
  const savedAt = simulation.now + Math.round(wrapUpMs);
  simulation.applyEvent({
    type: 'wrapUpSaved',
    userId,
    savedAt,
    disposition: dispositions.find(({id}) => id === conversation.disposition) ?? null,
    note: conversation.note,
    callbackAt: plan.callbackAt ?? null,
  });
  roster.reserveAgent(userId, savedAt);
}

/** Runs from the agent's answer to their wrap-up, which follows a hang-up or a transfer. */
export function simulateConversation(context: PhaseContext, userId: string): void {
  const {plan, random, simulation} = context;
  const isTransferable =
    !plan.agentId && plan.direction === 'inbound' && simulation.call.queueId === SUPPORT_QUEUE.id;
  if (isTransferable && random.sampleBoolean(TRANSFER_PROBABILITY)) {
    speakLines(context, TRANSFER_CONVERSATION.lines);
    const target = {type: 'queue', id: BILLING_QUEUE.id} as const;
    simulation.applyEvent({type: 'transferRequested', userId, target});
    return saveWrapUp(context, userId, TRANSFER_CONVERSATION);
  }

  const conversation = plan.conversation ?? sampleConversation(random, simulation.call);
  speakLines(context, conversation.lines.slice(0, 2));
  if (plan.direction === 'inbound') {
    speakLines(context, OPTIONAL_EXCHANGES.filter(() => random.sampleBoolean(0.65)).flat());
    if (!plan.conversation && random.sampleBoolean(HOLD_PROBABILITY)) {
      simulateHold(context, userId);
    }
  }
  speakLines(context, conversation.lines.slice(2));
  advanceRandomSeconds(context, 1, 2);
  if (random.sampleBoolean(0.5)) {
    simulation.applyEvent({type: 'agentHungUp', userId});
  } else {
    simulation.endCustomerLeg('hangup');
  }
  saveWrapUp(context, userId, conversation);
}
