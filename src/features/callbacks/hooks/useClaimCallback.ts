import {useSendCommand} from '@core/data';
import {useCurrentUser} from '@core/workspace';
import {getCallbackClaimBlock, type Callback} from '@domain';
import {useStartCall} from '@features/call';

import {useCallbackNow} from './useOpenCallbacks';

export function useClaimCallback(callback: Callback) {
  const sendCommand = useSendCommand();
  const {startCall, isPending, isBlocked} = useStartCall();
  return {
    claimBlock: getCallbackClaimBlock(callback, useCurrentUser(), useCallbackNow()),
    buttonProps: {
      icon: 'phone',
      isLoading: isPending,
      isDisabled: isBlocked,
      onPress: () =>
        startCall(input => sendCommand('claimCallback', {...input, callbackId: callback.id})),
    } as const,
  };
}
