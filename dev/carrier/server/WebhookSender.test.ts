import {EventEmitter, once} from 'node:events';
import type {ServerResponse} from 'node:http';

import {range} from 'es-toolkit';

import type {TelephonyEvent} from '@domain';
import {parseSignedWebhook} from '@functions/telephony';

import {WebhookSender} from './WebhookSender';
import {ManualClock} from '../../testing/ManualClock';
import {startTestServer} from '../testing/startTestServer';

const EVENT_FIELDS = {eventId: 'event', occurredAt: 0, commandId: null, clientReference: null};
const CALL_EVENT: TelephonyEvent = {...EVENT_FIELDS, type: 'leg.answered', legId: 'leg'};
const RECEIPT: TelephonyEvent = {
  ...EVENT_FIELDS,
  type: 'sms.status',
  state: 'sent',
  failureReason: null,
};

let receiver: Awaited<ReturnType<typeof startTestServer>>;

afterEach(() => receiver.stop());

async function startSender(
  handleBatch: (events: TelephonyEvent[], response: ServerResponse) => void,
) {
  const batches: TelephonyEvent[][] = [];
  const logger = {warn: jest.fn()};
  receiver = await startTestServer((request, response) => {
    const events = parseSignedWebhook(request, 'secret', 0);
    batches.push(events);
    handleBatch(events, response);
  });
  const sender = new WebhookSender({
    webhookUrl: receiver.url,
    webhookSecret: 'secret',
    clock: new ManualClock(0),
    retryDelaysMs: [0, 0],
    logger,
  });
  return {sender, batches, logger};
}

it('splits a backlog into batches of 200 events', async () => {
  const {sender, batches} = await startSender((_, response) => response.end());

  sender.sendEvents(range(450).map(() => RECEIPT));
  await sender.waitUntilIdle();

  expect(batches.map(({length}) => length)).toEqual([200, 200, 50]);
});

it('delivers a call event while a batch of receipts is unanswered', async () => {
  const arrivals = new EventEmitter();
  const {sender} = await startSender(events => arrivals.emit('batch', events));
  sender.sendEvents(range(1000).map(() => RECEIPT));
  await once(arrivals, 'batch');

  sender.sendEvents([CALL_EVENT]);
  const [events] = await once(arrivals, 'batch');
  sender.abortDeliveries();

  expect(events).toEqual([CALL_EVENT]);
});

it('redelivers a batch until it is accepted', async () => {
  const statuses = [500, 204];
  const {sender, batches} = await startSender((_, response) =>
    response.writeHead(statuses.shift()!).end(),
  );

  sender.sendEvents([CALL_EVENT]);
  await sender.waitUntilIdle();

  expect(batches).toEqual([[CALL_EVENT], [CALL_EVENT]]);
});

it('discards a batch with a warning after the last retry', async () => {
  const {sender, batches, logger} = await startSender((_, response) =>
    response.writeHead(500).end(),
  );

  sender.sendEvents([CALL_EVENT]);
  await sender.waitUntilIdle();

  expect(batches).toHaveLength(3);
  expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining('HTTP 500'));
});
