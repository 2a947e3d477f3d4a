import {useTranslation} from 'react-i18next';

import {useBackend} from '@core/backend';
import {useAsyncAction} from '@core/data';
import {LinkButton} from '@shared/components';

/** Signs out of an account that has no open workspace. */
export function SignOutLink() {
  const {t} = useTranslation();
  const {auth} = useBackend();
  const {execute} = useAsyncAction(() => auth.signOut());
  return <LinkButton label={t('auth.signOut.action')} align="center" onPress={execute} />;
}
