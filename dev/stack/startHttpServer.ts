import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';

import type {RunningService} from './DevService';

export async function startHttpServer(
  requestListener: RequestListener,
  port: number,
  bindHost: string,
): Promise<RunningService> {
  const server = createServer(requestListener).listen(port, bindHost);
  await once(server, 'listening');
  return {
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
