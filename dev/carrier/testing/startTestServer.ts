import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';

import type {WebhookRequest} from '@functions/telephony';

import {LOOPBACK_HOST} from '../../devConfig';

export type TestRequestHandler = (request: WebhookRequest, response: ServerResponse) => unknown;

/** Serves handleRequest on a free loopback port. */
export async function startTestServer(handleRequest: TestRequestHandler) {
  const server = createServer(async (request, response) =>
    handleRequest({headers: request.headers, rawBody: await buffer(request)}, response),
  ).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
