import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useAsyncAction} from '@core/data';
import {useConfirm, useToast} from '@shared/components';
import {getErrorMessage} from '@shared/i18n';

interface DeleteTargetOptions {
  name: string;
  /** What the confirmation says will happen. */
  message: string;
  sendDeleteCommand: () => Promise<void>;
}

/** Confirms, deletes and leaves the screen. A refusal gets a dialog, because it lists the usages. */
export function useDeleteTarget({name, message, sendDeleteCommand}: DeleteTargetOptions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const requestConfirmation = useConfirm();
  const {execute, isPending} = useAsyncAction(
    async () => {
      await sendDeleteCommand();
      toast.showSuccess(t('routeTargets.deleted', {name}));
      navigation.goBack();
    },
    {errorDisplay: 'inline'},
  );

  async function deleteTarget() {
    const isConfirmed = await requestConfirmation({
      title: t('routeTargets.deleteTitle', {name}),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    const result = isConfirmed ? await execute() : null;
    if (result && !result.isSuccess && result.error) {
      await requestConfirmation({
        title: t('routeTargets.deleteRefusedTitle', {name}),
        message: getErrorMessage(result.error),
        confirmLabel: t('common.close'),
        cancelLabel: null,
      });
    }
  }

  return {deleteTarget, isDeleting: isPending};
}
