import {buildCallback} from '@dev/builders/calls';
import {TEST_TIME} from '@dev/builders/workspace';
import {MINUTE_MS, type Callback} from '@domain';

import {formatCallbackSummary} from './formatCallback';

const CLAIMANT = {claimedBy: 'ben', claimedByName: 'Ben Carter'};

it.each<[string, Partial<Callback>]>([
  ['Support · asked 6\u00A0min ago', {requestedAt: TEST_TIME - 6 * MINUTE_MS}],
  ['Support · due now · 2nd try', {dueAt: TEST_TIME, attemptCount: 1}],
  ['Support · due now · last try', {dueAt: TEST_TIME, attemptCount: 2}],
  ['Support · Ben is calling', {state: 'claimed', ...CLAIMANT}],
  ['Support · reached by Ben', {state: 'done', ...CLAIMANT}],
  ['Support · called in again', {state: 'done'}],
  ['Support · 3 tries', {state: 'failed', attemptCount: 3}],
  ['Can’t be called', {state: 'failed', queueName: null}],
])('summarizes a callback as "%s"', (expected, fields) => {
  expect(formatCallbackSummary(buildCallback(fields), 'maya', TEST_TIME)).toBe(expected);
});
