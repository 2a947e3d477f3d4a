import {useAsyncAction, useSendCommand} from '@core/data';
import type {DialerSession} from '@domain';
import {useStartCall} from '@features/call';
import {useAgentStatus} from '@features/presence';

/** Makes the user available and joins the session in its mode. */
export function useStartDialing({id: sessionId, mode}: DialerSession) {
  const sendCommand = useSendCommand();
  const {changeStatus} = useAgentStatus();
  const {startCall, callingBlock} = useStartCall();

  const {execute, isPending} = useAsyncAction(async () => {
    if (!(await changeStatus('available')).isSuccess) {
      return;
    }
    await (mode === 'auto'
      ? startCall(() => sendCommand('startAutoDialing', {sessionId}), 'standing')
      : sendCommand('startPreviewDialing', {sessionId}));
  });

  return {startDialing: execute, isPending, isBlocked: callingBlock !== null};
}
