import {startTestServer, type TestRequestHandler} from '@dev/carrier/testing/startTestServer';
import {buildSmsCommand} from '@dev/carrier/testing/testCalls';

import {HttpTelephony, type HttpTelephonyOptions} from './HttpTelephony';

const CREDENTIALS = {apiKey: 'key', webhookSecret: 'secret'};

const servers: {stop(): Promise<void>}[] = [];

afterEach(() => Promise.all(servers.splice(0).map(server => server.stop())));

async function createTelephony(
  handleRequest: TestRequestHandler,
  options: Partial<HttpTelephonyOptions> = {},
) {
  const server = await startTestServer(handleRequest);
  servers.push(server);
  return new HttpTelephony({url: server.url, ...CREDENTIALS, ...options});
}

it('sends apiKey as a bearer token, without a trailing newline', async () => {
  const handleRequest = jest.fn((_, response) => response.end('{"result":null}'));
  const telephony = await createTelephony(handleRequest, {apiKey: 'key\n'});

  await telephony.sendSms(buildSmsCommand());

  expect(handleRequest.mock.lastCall?.[0].headers.authorization).toBe('Bearer key');
});

it('reports a refused connection as unavailable', async () => {
  const server = await startTestServer(jest.fn());
  await server.stop();
  const telephony = new HttpTelephony({url: server.url, ...CREDENTIALS});

  await expect(telephony.sendSms(buildSmsCommand())).rejects.toMatchObject({code: 'unavailable'});
});

it('reports a timeout as unconfirmed', async () => {
  const telephony = await createTelephony(jest.fn(), {timeoutMs: 20});

  await expect(telephony.sendSms(buildSmsCommand())).rejects.toMatchObject({code: 'unconfirmed'});
});

it.each([
  [200, 'unconfirmed'],
  [303, 'unconfirmed'],
  [401, 'unavailable'],
  [404, 'unavailable'],
  [429, 'rateLimited'],
  [500, 'unconfirmed'],
  [503, 'unconfirmed'],
])('reports HTTP %i with an HTML body as %s', async (status, code) => {
  const telephony = await createTelephony((_, response) =>
    response.writeHead(status).end('<html>'),
  );

  await expect(telephony.sendSms(buildSmsCommand())).rejects.toMatchObject({code});
});

it('reads retryAfterMs from a Retry-After header', async () => {
  const telephony = await createTelephony((_, response) =>
    response.writeHead(429, {'retry-after': '3'}).end(),
  );

  await expect(telephony.sendSms(buildSmsCommand())).rejects.toMatchObject({retryAfterMs: 3000});
});

it('reports a result that fails its schema as unconfirmed', async () => {
  const telephony = await createTelephony((_, response) =>
    response.end('{"result":[{"legId":7}]}'),
  );

  await expect(telephony.listActiveLegs({})).rejects.toMatchObject({code: 'unconfirmed'});
});

it('sends nothing to a URL that is not HTTPS', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
  const telephony = new HttpTelephony({url: 'http://carrier.invalid', ...CREDENTIALS});

  const result = telephony.sendSms(buildSmsCommand()).finally(() => fetchSpy.mockRestore());

  await expect(result).rejects.toThrow('Telephony url must be HTTPS');
});

it('accepts no webhook while webhookSecret is empty', async () => {
  const telephony = await createTelephony(jest.fn(), {webhookSecret: ''});

  expect(() => telephony.parseWebhook({headers: {}, rawBody: Buffer.alloc(0)})).toThrow(
    'webhookSecret is empty',
  );
});
