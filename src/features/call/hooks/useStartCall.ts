import {useTranslation} from 'react-i18next';

import {useAsyncAction, useDatabase, useSendCommand, type AsyncActionOptions} from '@core/data';
import {ClientError} from '@core/errors';
import {useAppDispatch} from '@core/store';
import type {VoiceSession} from '@domain';
import {useCallDevice} from '@features/presence';
import {useConfirm} from '@shared/components';
import {getErrorMessage, hasErrorCode} from '@shared/i18n';

import type {AudioLegKind} from '../audioSlice';
import {useCallingBlock} from './useCallingBlock';
import {startAudioLeg} from '../services/startAudioLeg';

/** Sends the command that opens the leg. An outbound command includes outboundInput in its input. */
type SessionRequest = (outboundInput: {
  callId: string;
  isOutsideHoursConfirmed: boolean;
}) => Promise<VoiceSession>;

/** Starts any call, monitoring session or standing leg on this device. */
export function useStartCall(options?: AsyncActionOptions) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const database = useDatabase();
  const sendCommand = useSendCommand();
  const requestConfirmation = useConfirm();
  const callingBlock = useCallingBlock();
  const {writeHeartbeat} = useCallDevice();

  async function startCall(requestSession: SessionRequest, legKind: AudioLegKind = 'call') {
    if (callingBlock) {
      throw new ClientError(callingBlock, `Calling is blocked: ${callingBlock}`);
    }
    const callId = database.createDocumentId();

    function startLeg(isOutsideHoursConfirmed: boolean) {
      return dispatch(
        startAudioLeg(legKind, async () => {
          const [session] = await Promise.all([
            requestSession({callId, isOutsideHoursConfirmed}),
            // Assigns the call to this device, also for a user whose status is offline.
            writeHeartbeat(),
          ]);
          return session;
        }),
      );
    }

    try {
      await startLeg(false);
    } catch (error) {
      if (!hasErrorCode(error, 'outsideCallingHours')) {
        throw error;
      }
      const isConfirmed = await requestConfirmation({
        title: t('call.outsideHours.title'),
        message: getErrorMessage(error),
        confirmLabel: t('call.outsideHours.confirm'),
      });
      if (isConfirmed) {
        await startLeg(true);
      }
    }
  }

  const {execute, ...actionState} = useAsyncAction(startCall, options);

  return {
    ...actionState,
    callingBlock,
    /** False while the block is the call that this hook is starting. */
    isBlocked: callingBlock !== null && !actionState.isPending,
    startCall: execute,
    placeCall: (to: string, callerIdNumberId: string | null = null) =>
      execute(input => sendCommand('placeCall', {...input, to, callerIdNumberId})),
  };
}
