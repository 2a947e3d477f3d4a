import {buildMessage} from '@dev/builders/messages';
import {TEST_TIME} from '@dev/builders/workspace';

import {applyDeliveryReceipts, applySendOutcome, claimMessage, getSendBackoffMs} from './delivery';

const sendingMessage = buildMessage({origin: 'member', state: 'sending'});

it('ignores a late failure receipt for the attempt before a retry', () => {
  const failedMessage = buildMessage({origin: 'member', state: 'failed', reason: 'unreachable'});
  const retriedMessage = {...failedMessage, ...claimMessage(failedMessage, TEST_TIME)};

  const change = applyDeliveryReceipts(retriedMessage, [
    {commandId: failedMessage.commandId, state: 'failed', failureReason: 'unreachable'},
  ]);

  expect(change).toBeNull();
});

it('applies the most advanced of several receipts', () => {
  const change = applyDeliveryReceipts(sendingMessage, [
    {commandId: 'message', state: 'failed', failureReason: 'filtered'},
    {commandId: 'message', state: 'sent', failureReason: null},
  ]);

  expect(change).toEqual({state: 'failed', reason: 'filtered', dueAt: null});
});

it('requeues a deferred message no sooner than the carrier asks', () => {
  const change = applySendOutcome(
    sendingMessage,
    {type: 'deferred', retryAfterMs: 9000},
    TEST_TIME,
  );

  expect(change).toEqual({state: 'queued', dueAt: TEST_TIME + 9000});
});

it('does not requeue a message whose claim has already expired', () => {
  const message = buildMessage({origin: 'campaign', state: 'unconfirmed'});

  expect(applySendOutcome(message, {type: 'deferred', retryAfterMs: 0}, TEST_TIME)).toBeNull();
});

it('doubles the backoff up to 5 minutes', () => {
  expect([1, 2, 3, 20].map(count => getSendBackoffMs(count))).toEqual([1000, 2000, 4000, 300_000]);
});
