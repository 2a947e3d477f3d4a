import {ClientError} from '@core/errors';
import type {Permissions} from '@core/permissions';

/** Prompts for the microphone if needed, and rejects unless it is granted. */
export async function requireMicrophone(permissions: Permissions): Promise<void> {
  const status = await permissions.requestPermission('microphone');
  if (status !== 'granted') {
    throw new ClientError('microphoneDenied', `Microphone permission status is ${status}`);
  }
}
