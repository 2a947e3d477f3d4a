import {classifySmsReply} from './classifySmsReply';

const REPLIES_BY_KIND = {
  optOut: [
    ...['STOP', 'STOPALL', 'QUIT', 'END', 'REVOKE', 'OPT OUT', 'CANCEL', 'UNSUBSCRIBE', 'REMOVE'],
    ...[
      'ARRET',
      'Arrêt',
      ' stop ',
      'Stop!!',
      'stop all',
      'opt-out',
      'S T O P',
      '"STOP"',
      'Stop 🛑',
    ],
  ],
  optIn: ['START', 'unstop', 'Start.'],
  help: ['HELP', 'info?'],
  possibleOptOut: [
    'please stop texting me',
    'Stop please',
    'STOP STOP STOP',
    'Stoppp',
    'STOP\nSent from my phone',
    'Don’t text me again',
    'Do not contact this number',
    'I don’t want any more of these messages',
    'Take me off your list',
    'Remove my number',
    'How do I unsubscribe?',
    'no more texts thanks',
    'leave me alone',
    'Wrong number',
  ],
  message: [
    '',
    '👍',
    "I'll stop by at 5",
    'Please cancel my 3pm appointment',
    'See you at the end of the month',
    'When does it start?',
    'I need help with my invoice',
    'Don’t stop sending these!',
    'Liked “Hi Ana, your plan renews soon. Reply STOP to opt out.”',
  ],
};

describe.each(Object.entries(REPLIES_BY_KIND))('%s', (kind, replies) => {
  it.each(replies)('%j', body => {
    expect(classifySmsReply(body)).toBe(kind);
  });
});
