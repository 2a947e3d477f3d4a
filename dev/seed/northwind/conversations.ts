import type {Random} from '../Random';

export interface Conversation {
  /** The agent speaks the lines at even indexes and the customer those at odd indexes. */
  lines: string[];
  disposition: string;
  note: string;
  /** The relative frequency within its topic. */
  weight: number;
}

const GREETING = 'Thank you for calling Northwind. How can I help you today?';
const CLOSING = 'Is there anything else I can help with? Thank you, and have a good day.';
const OUTBOUND_GREETING = 'Hello, this is Northwind calling about your trial. Is now a good time?';

export const GUARANTEE_CONVERSATION: Conversation = {
  lines: [
    GREETING,
    'We lose a lot of orders over lunch. Will this fix that?',
    'I guarantee you’ll see it in a week.',
    'That sounds great. Send me the quote.',
    CLOSING,
  ],
  disposition: 'followUp',
  note: 'Sent the annual quote. They will confirm after the board meeting.',
  weight: 2,
};

const SALES_CONVERSATIONS: Conversation[] = [
  {
    lines: [
      GREETING,
      'We liked the trial and want the annual plan for forty seats.',
      'Wonderful. I can set that up now and send the order to your email.',
      'Perfect, please go ahead.',
      CLOSING,
    ],
    disposition: 'sale',
    note: 'Annual plan, 40 seats. Order sent by email.',
    weight: 4,
  },
  GUARANTEE_CONVERSATION,
  {
    lines: [
      GREETING,
      'What would it cost for a team of three?',
      'Our smallest plan has ten seats. Shall I send you the prices?',
      'No thanks, that is more than we need.',
      CLOSING,
    ],
    disposition: 'notInterested',
    note: 'Team of three. The smallest plan is too large.',
    weight: 3,
  },
];

const SUPPORT_CONVERSATIONS: Conversation[] = [
  {
    lines: [
      GREETING,
      'I can’t sign in since I changed my phone.',
      'I have sent you a new link. Could you try it now?',
      'That worked. Thank you, that was really helpful.',
      CLOSING,
    ],
    disposition: 'resolved',
    note: 'New phone. Sent a sign-in link.',
    weight: 8,
  },
  {
    lines: [
      GREETING,
      'How do I add a colleague to our account?',
      'Open Settings, choose Team, and enter their email address.',
      'Found it. That was easy, thanks.',
      CLOSING,
    ],
    disposition: 'resolved',
    note: '',
    weight: 8,
  },
  {
    lines: [
      GREETING,
      'Our weekly export stopped arriving on Monday.',
      'I’m sorry about that. I will ask our engineers and call you tomorrow.',
      'All right, speak to you then.',
      CLOSING,
    ],
    disposition: 'followUp',
    note: 'Weekly export missing since Monday. Passed to engineering.',
    weight: 3,
  },
  {
    lines: [
      'Yes?',
      'This is my third call about the same problem. It is terrible and I want to cancel.',
      'There is nothing I can do about that today.',
      'Then I want to make a complaint to your manager.',
    ],
    disposition: 'followUp',
    note: 'Third call about sync errors. Wants to hear from a manager.',
    weight: 1,
  },
];

const BILLING_CONVERSATIONS: Conversation[] = [
  {
    lines: [
      GREETING,
      'I think we were charged twice this month.',
      'You’re right, and I’m sorry. The refund will reach you within five days.',
      'Great, thank you for sorting it out.',
      CLOSING,
    ],
    disposition: 'resolved',
    note: 'Duplicate charge refunded.',
    weight: 4,
  },
  {
    lines: [
      GREETING,
      'Can I move to the annual plan before it renews?',
      'Of course. That saves you two months. Shall I switch it today?',
      'Yes please, that’s excellent.',
      CLOSING,
    ],
    disposition: 'sale',
    note: 'Moved from monthly to annual.',
    weight: 1,
  },
];

const RETURNS_CONVERSATIONS: Conversation[] = [
  {
    lines: [
      GREETING,
      'One of our scanners arrived with a cracked screen.',
      'I’m sorry. I have emailed a return label, and a new one ships today.',
      'Thanks, that’s good news.',
      CLOSING,
    ],
    disposition: 'resolved',
    note: 'Return label sent. Replacement ships today.',
    weight: 1,
  },
];

const OUTBOUND_CONVERSATIONS: Conversation[] = [
  {
    lines: [
      OUTBOUND_GREETING,
      'Yes, good timing. The team loves it and we’d like to sign up.',
      'That’s great to hear. I’ll send the order now. Thank you, and have a good day.',
    ],
    disposition: 'sale',
    note: 'Trial converted. Order sent.',
    weight: 3,
  },
  {
    lines: [
      OUTBOUND_GREETING,
      'I’m about to go into a meeting. Could you try next week?',
      'Of course. Thank you, and have a good day.',
    ],
    disposition: 'followUp',
    note: 'In a meeting. Try again next week.',
    weight: 4,
  },
  {
    lines: [
      OUTBOUND_GREETING,
      'We have decided to stay with our current supplier.',
      'I understand. Thank you for trying us, and have a good day.',
    ],
    disposition: 'notInterested',
    note: 'Staying with their current supplier.',
    weight: 4,
  },
];

const CONVERSATIONS_BY_QUEUE_ID: Record<string, Conversation[]> = {
  sales: SALES_CONVERSATIONS,
  billing: BILLING_CONVERSATIONS,
  returns: RETURNS_CONVERSATIONS,
};

export function sampleConversation(
  random: Random,
  {direction, queueId}: {direction: 'inbound' | 'outbound'; queueId: string | null},
): Conversation {
  const conversations =
    direction === 'outbound'
      ? OUTBOUND_CONVERSATIONS
      : (CONVERSATIONS_BY_QUEUE_ID[queueId ?? ''] ?? SUPPORT_CONVERSATIONS);
  return random.sampleWeighted(conversations.map(item => [item, item.weight]));
}
