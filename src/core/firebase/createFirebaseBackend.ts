import {httpsCallable} from 'firebase/functions';

import type {Backend} from '@core/backend';
import {
  getCommandFunctionName,
  MINUTE_MS,
  SECOND_MS,
  type CommandRequest,
  type CommandResponse,
} from '@domain';

import {createAuthClient} from './createAuthClient';
import {createDatabase} from './createDatabase';
import type {FirebaseClients} from './createFirebaseClients';
import {throwConvertedError} from './firebaseErrors';

const COMMAND_TIMEOUTS_MS = {executeCommand: 30 * SECOND_MS, executeBulkCommand: 9 * MINUTE_MS};

export function createFirebaseBackend({auth, firestore, functions}: FirebaseClients): Backend {
  return {
    auth: createAuthClient(auth),
    database: createDatabase(firestore),
    async sendCommand(request) {
      const functionName = getCommandFunctionName(request.name);
      const callFunction = httpsCallable<CommandRequest, CommandResponse>(functions, functionName, {
        timeout: COMMAND_TIMEOUTS_MS[functionName],
      });
      const {data} = await callFunction(request).catch(throwConvertedError);
      return data;
    },
  };
}
