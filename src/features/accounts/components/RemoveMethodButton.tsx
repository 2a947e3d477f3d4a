import {useTranslation} from 'react-i18next';

import {useAsyncAction} from '@core/data';
import {IconButton, useConfirm, useToast} from '@shared/components';

import type {RunAfterConfirmation} from '../hooks/useIdentityConfirmation';

interface RemoveMethodButtonProps {
  kind: 'phone' | 'passkey';
  name: string;
  runAfterConfirmation: RunAfterConfirmation;
  onRemove: () => Promise<void>;
}

export function RemoveMethodButton({
  kind,
  name,
  runAfterConfirmation,
  onRemove,
}: RemoveMethodButtonProps) {
  const {t} = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirm();
  const {execute, isPending} = useAsyncAction(onRemove);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`accounts.${kind}.removeTitle`),
      message: t(`accounts.${kind}.removeMessage`, {name}),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await execute()).isSuccess) {
      toast.showSuccess(t(`accounts.${kind}.removed`));
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      color="textSecondary"
      size={32}
      label={t(`accounts.${kind}.removeLabel`, {name})}
      isLoading={isPending}
      onPress={() => runAfterConfirmation(confirmRemoval)}
    />
  );
}
