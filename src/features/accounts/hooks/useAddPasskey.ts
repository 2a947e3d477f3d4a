import {useTranslation} from 'react-i18next';

import {useAsyncAction, useSendCommand} from '@core/data';
import {ClientError} from '@core/errors';
import {useServices} from '@core/services';
import {runAuthRequest} from '@features/auth';
import {useToast} from '@shared/components';

export function useAddPasskey(onAdded: () => void) {
  const {t} = useTranslation();
  const {passkeys, device} = useServices();
  const toast = useToast();
  const sendCommand = useSendCommand();

  return useAsyncAction(async () => {
    const {requestId, options} = await runAuthRequest(() =>
      sendCommand('startPasskeyRegistration', {}),
    );
    const credential = await passkeys.createCredential(options).catch((error: unknown) => {
      throw new ClientError('passkeyNotCreated', String(error));
    });
    if (!credential) {
      return;
    }
    const name = device.details.model;
    await runAuthRequest(() =>
      sendCommand('finishPasskeyRegistration', {requestId, credential, name}),
    );
    toast.showSuccess(t('accounts.passkey.added'));
    onAdded();
  });
}
