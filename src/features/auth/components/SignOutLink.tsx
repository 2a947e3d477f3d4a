import {useTranslation} from 'react-i18next';

import {useBackend} from '@core/backend';
import {useAsyncAction} from '@core/data';
import {useHasWorkspaceValues} from '@core/preferences';
import {useAppDispatch} from '@core/store';
import {loadUnsentMessageCount} from '@features/messages';
import {LinkButton} from '@shared/components';

import {useSignOutConfirmation} from '../hooks/useSignOutConfirmation';

/** Signs out of an account that has no open workspace, after confirmation if input may be lost. */
export function SignOutLink() {
  const {t} = useTranslation();
  const {auth} = useBackend();
  const dispatch = useAppDispatch();
  const confirmSignOut = useSignOutConfirmation();
  // Message drafts and wrap-up notes are stored as remembered values.
  const hasWorkspaceValues = useHasWorkspaceValues();

  const {execute, isPending} = useAsyncAction(async () => {
    const unsentCount = await dispatch(loadUnsentMessageCount());
    const needsConfirmation = unsentCount > 0 || hasWorkspaceValues;
    if (!needsConfirmation || (await confirmSignOut(unsentCount))) {
      await auth.signOut();
    }
  });

  return (
    <LinkButton
      label={t('auth.signOut.action')}
      align="center"
      isDisabled={isPending}
      onPress={execute}
    />
  );
}
