// The entry point that forkOpenIdProvider runs. It sends the issuer URL to its parent.
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import {LOOPBACK_HOST} from '../../devConfig';
import {createProviderApp} from '../../sso/createProviderApp';

const server = createServer().listen(0, LOOPBACK_HOST, async () => {
  const issuer = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  server.on('request', await createProviderApp(issuer));
  process.send?.(issuer);
});

process.on('disconnect', () => process.exit());
