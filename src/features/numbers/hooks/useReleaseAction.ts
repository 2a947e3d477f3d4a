import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {formatPhone, type PhoneNumber} from '@domain';
import {useConfirm, useToast, type ButtonAction} from '@shared/components';

/** Releases an active number, cancels a pending one or removes a failed one. */
export function useReleaseAction({id, e164, state}: PhoneNumber): ButtonAction {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const requestConfirmation = useConfirm();
  const {execute, isPending} = useCommand('releaseNumber');
  const label = t(`numbers.release.${state}.action`);

  async function releaseNumber() {
    const isConfirmed =
      state === 'failed' ||
      (await requestConfirmation({
        title: t(`numbers.release.${state}.title`, {phone: formatPhone(e164)}),
        message: t(`numbers.release.${state}.message`),
        confirmLabel: t(`numbers.release.${state}.confirm`),
        cancelLabel: t('numbers.release.keep'),
        isDestructive: true,
      }));
    if (isConfirmed && (await execute({numberId: id})).isSuccess) {
      toast.showSuccess(t(`numbers.release.${state}.done`));
      navigation.goBack();
    }
  }

  return {label, isLoading: isPending, onPress: releaseNumber};
}
