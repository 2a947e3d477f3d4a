import {DAY_MS, HOUR_MS} from '../common';
import {estimateDelivery, getCampaignBatchSize} from './pacing';

const scheduledAt = Date.parse('2027-01-12T19:00Z');
const london = ['Europe/London'];
const input = {
  scheduledAt,
  expiresAt: scheduledAt + DAY_MS,
  sendWindow: {startMinute: 8 * 60, endMinute: 20 * 60},
  sampleTimezones: [london, london],
  recipientCount: 7200,
  messagesPerSecond: 1.25,
};

it('sizes a batch to 80% of one second, between 1 and 400', () => {
  expect([0.5, 1, 10, 100, 10_000].map(getCampaignBatchSize)).toEqual([1, 1, 8, 80, 400]);
});

it('continues the next morning when the window closes during sending', () => {
  expect(estimateDelivery(input).finishAt).toBe(Date.parse('2027-01-13T09:00Z'));
});

it('counts the recipients whose text expires first', () => {
  const expiresAt = scheduledAt + 2 * HOUR_MS;

  expect(estimateDelivery({...input, expiresAt})).toEqual({
    finishAt: expiresAt,
    heldCount: 0,
    expiredCount: 3600,
  });
});
