import {buildDevConfig, DEFAULT_BASE_PORT, type DevConfig} from '../devConfig';

/** Returns the variables that point the Admin SDK and readDevConfig at a stack. */
export function buildStackEnvironment({host, basePort, ports}: DevConfig) {
  return {
    DIALTIDE_BASE_PORT: String(basePort),
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

export function readDevConfig(): DevConfig {
  return buildDevConfig({basePort: Number(process.env.DIALTIDE_BASE_PORT ?? DEFAULT_BASE_PORT)});
}
