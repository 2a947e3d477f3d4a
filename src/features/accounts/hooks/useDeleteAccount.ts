import {useTranslation} from 'react-i18next';

import {useBackend} from '@core/backend';
import {useAsyncAction, useSendCommand} from '@core/data';
import {useConfirm, useToast} from '@shared/components';

/** A failure shows as a toast, because leaving the open workspace unmounts the screen. */
export function useDeleteAccount() {
  const {t} = useTranslation();
  const {auth} = useBackend();
  const toast = useToast();
  const requestConfirmation = useConfirm();
  const sendCommand = useSendCommand();

  const {execute, isPending} = useAsyncAction(async () => {
    await sendCommand('deleteAccount', {});
    await auth.signOut();
    toast.showSuccess(t('accounts.deletion.done'));
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('accounts.deletion.confirmTitle'),
      message: t('accounts.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await execute();
    }
  }

  return {confirmDeletion, isDeleting: isPending};
}
