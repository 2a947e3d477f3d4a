// The phone and browser entries import this file, so it must not import Node modules.
import {mapValues} from 'es-toolkit';

export const DEV_PROJECT_ID = 'demo-dialtide';
const DEV_FUNCTIONS_REGION = 'us-central1';
export const DEV_FIREBASE_OPTIONS = {projectId: DEV_PROJECT_ID, apiKey: 'dev-api-key'};
export const DEV_CARRIER_CREDENTIALS = {
  apiKey: 'dev-carrier-api-key',
  webhookSecret: 'dev-carrier-webhook-secret',
};

export const LOOPBACK_HOST = '127.0.0.1';
export const PHONE_METRO_PORT = 8081;

/** A stack uses one block of ports. Its basePort is a multiple of PORT_BLOCK_SIZE. */
export const PORT_BLOCK_SIZE = 100;
export const DEFAULT_BASE_PORT = 9400;

const PORT_OFFSETS = {
  console: 0,
  preview: 1,
  secondPreview: 2,
  auth: 10,
  firestore: 11,
  functions: 12,
  firestoreWebSocket: 13,
  emulatorHub: 14,
  emulatorLogging: 15,
  eventarc: 16,
  tasks: 17,
  carrier: 20,
  timers: 21,
  seed: 22,
  openIdProvider: 32,
  crm: 33,
};

export type PortName = keyof typeof PORT_OFFSETS;

export interface DevConfig {
  host: string;
  basePort: number;
  ports: Record<PortName, number>;
  /** HTTP origins, without a trailing slash. */
  urls: Record<PortName, string>;
}

export function buildDevConfig({
  host = LOOPBACK_HOST,
  basePort = DEFAULT_BASE_PORT,
} = {}): DevConfig {
  const ports = mapValues(PORT_OFFSETS, offset => basePort + offset);
  return {host, basePort, ports, urls: mapValues(ports, port => `http://${host}:${port}`)};
}

/** Returns the config of the stack that served the page at location. */
export function getDevConfigForPage(location: {hostname: string; port: string}): DevConfig {
  const port = Number(location.port);
  return buildDevConfig({host: location.hostname, basePort: port - (port % PORT_BLOCK_SIZE)});
}

export function getFunctionUrl(config: DevConfig, functionName: string): string {
  return `${config.urls.functions}/${DEV_PROJECT_ID}/${DEV_FUNCTIONS_REGION}/${functionName}`;
}
