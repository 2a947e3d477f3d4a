import {MINUTE_MS} from '@domain';

import {parseSignedWebhook, signWebhook} from './webhooks';

const NOW = 1_800_000_000_000;
const EVENT = {
  type: 'leg.answered',
  legId: 'leg',
  eventId: 'event',
  occurredAt: NOW,
  commandId: null,
  clientReference: null,
};

function buildRequest({
  body = JSON.stringify({events: [EVENT]}),
  secret = 'secret',
  sentAt = NOW,
} = {}) {
  const rawBody = Buffer.from(body);
  return {rawBody, headers: signWebhook(rawBody, secret, sentAt)};
}

function replaceHeader(name: string, value: string) {
  const {rawBody, headers} = buildRequest();
  return {rawBody, headers: {...headers, [name]: value}};
}

it('returns the events of a signed request', () => {
  expect(parseSignedWebhook(buildRequest(), 'secret', NOW)).toEqual([EVENT]);
});

it.each([
  ['no headers', {...buildRequest(), headers: {}}],
  ['another secret', buildRequest({secret: 'other'})],
  ['a changed body', {...buildRequest(), rawBody: Buffer.from('{"events":[]}')}],
  ['a changed timestamp', replaceHeader('dialtide-timestamp', String(NOW + 1))],
  ['a truncated signature', replaceHeader('dialtide-signature', 'ab')],
  ['a stale timestamp', buildRequest({sentAt: NOW - 6 * MINUTE_MS})],
  ['a future timestamp', buildRequest({sentAt: NOW + 6 * MINUTE_MS})],
  ['a body that is not JSON', buildRequest({body: 'events'})],
  ['an unknown event type', buildRequest({body: '{"events":[{"type":"fax"}]}'})],
])('rejects a request with %s', (_, request) => {
  expect(() => parseSignedWebhook(request, 'secret', NOW)).toThrow(
    expect.objectContaining({code: 'invalidWebhook'}),
  );
});
