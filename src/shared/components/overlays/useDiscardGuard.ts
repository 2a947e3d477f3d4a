import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useConfirm} from './useConfirm';

export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Asks for confirmation before the header button, a swipe or Android back removes the screen. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
