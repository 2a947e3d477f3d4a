import {useTranslation} from 'react-i18next';

import {useAsyncAction, useSendCommand} from '@core/data';
import {ClientError} from '@core/errors';
import {useServices} from '@core/services';
import {useToast} from '@shared/components';

import {useFinishSignIn} from './useFinishSignIn';
import {runAuthRequest} from '../services/runAuthRequest';

export function usePasskeySignIn() {
  const {t} = useTranslation();
  const {passkeys} = useServices();
  const toast = useToast();
  const sendCommand = useSendCommand();
  const finishSignIn = useFinishSignIn();

  async function signInWithPasskey(): Promise<void> {
    const {requestId, options} = await runAuthRequest(() => sendCommand('startPasskeySignIn', {}));
    // The system prompt waits for the user, so it is outside the timeout.
    const credential = await passkeys.getCredential(options).catch((error: unknown) => {
      throw new ClientError('passkeyUnavailable', String(error));
    });
    if (credential) {
      await finishSignIn('finishPasskeySignIn', {requestId, credential});
    } else {
      toast.showInfo(t('auth.methods.passkey.notUsed'));
    }
  }

  return useAsyncAction(signInWithPasskey, {errorDisplay: 'inline'});
}
