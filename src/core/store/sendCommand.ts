import {ClientError, convertToAppError} from '@core/errors';
import type {Services} from '@core/services';
import {SECOND_MS, type CommandInput, type CommandName, type CommandOutput} from '@domain';

import {clockOffsetMeasured} from './connectionSlice';
import {diagnosticLogged} from './diagnosticsSlice';
import type {AppThunk} from './types';

/** Smaller differences are network latency. Applying them would make timers stutter. */
const CLOCK_OFFSET_TOLERANCE_MS = SECOND_MS;

export function assertOnline({connectivity}: Services, operationName: string): void {
  if (!connectivity.isOnline.getValue()) {
    throw new ClientError('offline', `${operationName} requires a network connection`);
  }
}

export function sendCommand<Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
): AppThunk<Promise<CommandOutput<Name>>> {
  return async (dispatch, getState, {backend, services}) => {
    try {
      assertOnline(services, name);
      const workspaceId = getState().session.claims?.workspaceId ?? null;
      const {output, serverTime} = await backend.sendCommand({name, workspaceId, input});
      const offsetMs = serverTime - Date.now();
      if (Math.abs(offsetMs - getState().connection.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
        dispatch(clockOffsetMeasured(offsetMs));
      }
      return output as CommandOutput<Name>;
    } catch (error) {
      const errorCode = convertToAppError(error).code;
      dispatch(diagnosticLogged({type: 'commandFailed', subject: name, errorCode}));
      throw error;
    }
  };
}
