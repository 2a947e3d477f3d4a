import {once} from 'node:events';
import {createServer, type Server} from 'node:net';

import {range} from 'es-toolkit';

import {buildDevConfig, LOOPBACK_HOST, PORT_BLOCK_SIZE, type DevConfig} from '../devConfig';
import {StartupError} from './StartupError';

/** Below the ephemeral range, from which the operating system assigns client ports. */
const TEMPORARY_BASE_PORTS = range(20_000, 25_000, PORT_BLOCK_SIZE);

/** Returns null if the port is in use. */
async function bindPort(port: number): Promise<Server | null> {
  const server = createServer().listen(port, LOOPBACK_HOST).unref();
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      return null;
    }
    throw error;
  }
}

async function findBusyPort(ports: Record<string, number>) {
  for (const [name, port] of Object.entries(ports)) {
    const server = await bindPort(port);
    if (!server) {
      return {name, port};
    }
    await once(server.close(), 'close');
  }
  return null;
}

export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  const busyPort = await findBusyPort(ports);
  if (busyPort) {
    throw new StartupError(
      `Port ${busyPort.port} (${busyPort.name}) is in use: stop the process that listens on it`,
    );
  }
}

/** The block's last port stays bound until this process exits, as a lock against parallel runs. */
export async function reservePortBlock(): Promise<DevConfig> {
  for (const basePort of TEMPORARY_BASE_PORTS) {
    const config = buildDevConfig({basePort});
    const lockServer = await bindPort(basePort + PORT_BLOCK_SIZE - 1);
    if (lockServer && !(await findBusyPort(config.ports))) {
      return config;
    }
    lockServer?.close();
  }
  throw new StartupError(`No free port block at or above ${TEMPORARY_BASE_PORTS[0]}`);
}
