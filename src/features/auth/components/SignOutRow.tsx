import {useTranslation} from 'react-i18next';

import {ListRow} from '@shared/components';

import {useSignOut} from '../hooks/useSignOut';

export function SignOutRow() {
  const {t} = useTranslation();
  const {execute, isPending} = useSignOut();
  return (
    <ListRow
      icon="logout"
      title={t('auth.signOut.action')}
      isDestructive
      isDisabled={isPending}
      onPress={execute}
    />
  );
}
