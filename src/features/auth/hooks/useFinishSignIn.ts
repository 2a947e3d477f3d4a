import {useBackend} from '@core/backend';
import {useSendCommand} from '@core/data';
import type {CommandInput} from '@domain';

import {runAuthRequest} from '../services/runAuthRequest';

type FinishCommandName = 'finishCodeSignIn' | 'finishSsoSignIn' | 'finishPasskeySignIn';

/** Returns a function that exchanges a proof for a custom token and signs in with that token. */
export function useFinishSignIn() {
  const {auth} = useBackend();
  const sendCommand = useSendCommand();
  return <Name extends FinishCommandName>(name: Name, input: CommandInput<Name>) =>
    runAuthRequest(async () => {
      const {customToken} = await sendCommand<FinishCommandName>(name, input);
      await auth.signInWithCustomToken(customToken);
    });
}
