import {useTranslation} from 'react-i18next';

import {useConfirm} from '@shared/components';

export function useSignOutConfirmation(): (unsentCount: number) => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  return unsentCount =>
    requestConfirmation({
      title: t('auth.signOut.title'),
      message:
        unsentCount > 0
          ? t('auth.signOut.messageWithUnsent', {count: unsentCount})
          : t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
      isDestructive: true,
    });
}
