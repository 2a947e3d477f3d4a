import {buildConversation, buildKeywordRule, buildSegment} from '@dev/builders/supervision';

import {scoreConversation, type QualityPartName, type ScoredConversation} from './qualityScore';
import {classifySentiment} from './sentiment';

const GREETING = 'Thank you for calling Northwind. How can I help?';
const CLOSING = 'Thank you, and have a good day.';

function scoreLines(lines: string[], overrides: Partial<ScoredConversation> = {}) {
  const defaults = {holdDurationsSeconds: [], requiresClosing: true};
  return scoreConversation({...buildConversation(lines), ...defaults, ...overrides});
}

function scorePart(name: QualityPartName, ...args: Parameters<typeof scoreLines>) {
  return scoreLines(...args)?.parts.find(part => part.name === name);
}

function buildCustomerSegments(...sentimentScores: (number | null)[]) {
  return sentimentScores.map(sentimentScore => buildSegment({speaker: 'customer', sentimentScore}));
}

it('gives 100 to a balanced call with a greeting and a closing', () => {
  expect(scoreLines([GREETING, 'My order is late.', CLOSING, 'Bye.'])?.score).toBe(100);
});

it('gives no score if the agent never spoke', () => {
  expect(scoreLines([], {segments: buildCustomerSegments(0)})).toBeNull();
});

it('quotes the opening line as evidence of a missing greeting', () => {
  expect(scorePart('greeting', ['Yes?', 'Hello, my order is late.'])).toMatchObject({
    points: 0,
    isFound: false,
    text: 'Yes?',
  });
});

it('locates the closing in its segment', () => {
  expect(scorePart('closing', [GREETING, 'That is all.', CLOSING])).toMatchObject({
    points: 20,
    text: CLOSING,
    startMs: 10_000,
  });
});

it('does not take the greeting of a short call for its closing', () => {
  expect(scorePart('closing', [GREETING, 'Wrong number.'])?.points).toBe(0);
});

it.each([
  ['info', 30],
  ['warning', 15],
  ['critical', 0],
] as const)('scores one %s hit by the agent with %i points', (severity, points) => {
  const content = buildConversation(['I guarantee it.'], [buildKeywordRule({severity})]);

  expect(scorePart('keywords', [], content)?.points).toBe(points);
});

it('does not count a hit by the customer as a violation', () => {
  expect(scorePart('keywords', [GREETING, 'Can you guarantee it?'])?.points).toBe(30);
});

it.each([
  [0.15, 8],
  [0.3, 15],
  [0.7, 15],
  [0.9, 5],
])('scores an agent share of %d with %i points', (agentShare, points) => {
  const segments = [
    buildSegment({durationMs: agentShare * 10_000}),
    buildSegment({speaker: 'customer', durationMs: (1 - agentShare) * 10_000}),
  ];

  expect(scorePart('talkRatio', [], {segments})?.points).toBe(points);
});

it.each([
  [[60, 60], 10],
  [[120], 5],
  [[400], 0],
  [[5, 5, 5, 5], 5],
])('scores holds of %j seconds with %i points', (holdDurationsSeconds, points) => {
  expect(scorePart('holds', [GREETING], {holdDurationsSeconds})?.points).toBe(points);
});

it('takes 5 points for negative sentiment', () => {
  const segments = [
    buildSegment({text: GREETING}),
    ...buildCustomerSegments(-0.8),
    buildSegment({text: CLOSING}),
  ];

  expect(scoreLines([], {segments})?.score).toBe(95);
});

it('omits the English-only parts from a call in another language', () => {
  const quality = scoreLines(['Guten Tag, was kann ich für Sie tun?', 'Meine Lieferung fehlt.']);

  expect(quality?.parts.map(({name}) => name)).toEqual(['keywords', 'talkRatio', 'holds']);
  expect(quality?.score).toBe(100);
});

it.each([
  [[0, 0, 0.3], 'positive'],
  [[0, 0], 'neutral'],
  [[-0.6, 0.6], 'positive'],
  [[0.6, -0.6], 'negative'],
  [[null], null],
])('classifies the sentiment scores %j as %s', (scores, sentiment) => {
  expect(classifySentiment(buildCustomerSegments(...scores))).toBe(sentiment);
});
