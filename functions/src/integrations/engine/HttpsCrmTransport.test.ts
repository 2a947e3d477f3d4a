import {once} from 'node:events';
import type {RequestListener} from 'node:http';
import {createServer, type Server} from 'node:https';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

import {RequestFilteringHttpsAgent} from 'request-filtering-agent';
import {generate} from 'selfsigned';

import type {CrmRequest} from './CrmTransport';
import {HttpsCrmTransport} from './HttpsCrmTransport';

const servers: Server[] = [];
let certificate: {private: string; cert: string};

beforeAll(async () => {
  certificate = await generate([{name: 'commonName', value: 'localhost'}], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{name: 'subjectAltName', altNames: [{type: 7, ip: '127.0.0.1'}]}],
  });
});

afterEach(() => servers.splice(0).forEach(server => server.close().closeAllConnections()));

async function startLoopbackServer(
  requestListener: RequestListener = (_request, response) => response.end(),
) {
  const server = createServer({key: certificate.private, cert: certificate.cert}, requestListener);
  const onConnection = jest.fn();
  servers.push(server.on('connection', onConnection).listen(0, '127.0.0.1'));
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {port, url: `https://127.0.0.1:${port}/`, onConnection};
}

/** Treats the loopback address as public, so that the test's server can play the CRM. */
function createLoopbackTransport() {
  return new HttpsCrmTransport(
    new RequestFilteringHttpsAgent({allowIPAddressList: ['127.0.0.1'], ca: certificate.cert}),
  );
}

function sendRequest(
  transport: HttpsCrmTransport,
  request: Partial<CrmRequest> & {url: string},
  {signal} = new AbortController(),
) {
  return transport.sendRequest({method: 'GET', headers: {}, body: null, ...request}, signal);
}

it.each(['127.0.0.1', 'localhost'])('refuses the host %s before connecting', async host => {
  const {port, onConnection} = await startLoopbackServer();

  const response = sendRequest(new HttpsCrmTransport(), {url: `https://${host}:${port}/`});

  await expect(response).rejects.toMatchObject({code: 'crmAddressBlocked'});
  expect(onConnection).not.toHaveBeenCalled();
});

it('refuses plain HTTP to an allowed address', async () => {
  const {port, onConnection} = await startLoopbackServer();

  const response = sendRequest(createLoopbackTransport(), {url: `http://127.0.0.1:${port}/`});

  await expect(response).rejects.toMatchObject({code: 'crmAddressBlocked'});
  expect(onConnection).not.toHaveBeenCalled();
});

it('does not follow a redirect', async () => {
  const target = await startLoopbackServer();
  const {url} = await startLoopbackServer((_request, response) =>
    response.writeHead(307, {Location: target.url}).end(),
  );

  const {status} = await sendRequest(createLoopbackTransport(), {url});

  expect(status).toBe(307);
  expect(target.onConnection).not.toHaveBeenCalled();
});

it('sends the request unchanged and returns an error status with its Retry-After', async () => {
  const {url} = await startLoopbackServer(async (request, response) =>
    response
      .writeHead(429, {'Retry-After': '30'})
      .end(`${request.headers.authorization} ${await text(request)}`),
  );

  const response = await sendRequest(createLoopbackTransport(), {
    method: 'POST',
    url,
    headers: {Authorization: 'Bearer token', 'Content-Type': 'application/json'},
    body: '{"name":"Zoë"}',
  });

  expect(response).toEqual({status: 429, retryAfter: '30', body: 'Bearer token {"name":"Zoë"}'});
});

it('reports a timeout when the signal aborts a hanging request', async () => {
  const controller = new AbortController();
  const {url} = await startLoopbackServer(() => controller.abort());

  const response = sendRequest(createLoopbackTransport(), {url}, controller);

  await expect(response).rejects.toMatchObject({code: 'crmTimeout'});
});

it('keeps a secret in the path out of the error message', async () => {
  const {url} = await startLoopbackServer(request => request.destroy());

  const response = sendRequest(createLoopbackTransport(), {url: `${url}rest/1/secret`});

  await expect(response).rejects.toMatchObject({
    code: 'crmUnreachable',
    message: expect.not.stringContaining('secret'),
  });
});

it('gives the app no link that is not HTTPS', () => {
  expect(new HttpsCrmTransport().resolvePageUrl('tel:+14155550132')).toBeNull();
});
