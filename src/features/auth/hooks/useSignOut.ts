import {noop} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useBackend} from '@core/backend';
import {useAsyncAction, useDatabase, useIsOnline} from '@core/data';
import {ClientError} from '@core/errors';
import {useCurrentUser} from '@core/workspace';
import {useUnsentMessageCount} from '@features/messages';
import {useCallDevice} from '@features/presence';
import {useConfirm, useToast} from '@shared/components';

export function useSignOut() {
  const {t} = useTranslation();
  const {auth} = useBackend();
  const database = useDatabase();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const {isThisDevice} = useCallDevice();
  const unsentCount = useUnsentMessageCount();
  const requestConfirmation = useConfirm();
  const {dismissToast} = useToast();

  return useAsyncAction(async () => {
    if (isOnline && isThisDevice && user.activeCallId) {
      throw new ClientError('signOutDuringCall', `activeCallId is ${user.activeCallId}`);
    }
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title'),
      message:
        unsentCount > 0
          ? t('auth.signOut.messageWithUnsent', {count: unsentCount})
          : t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (isThisDevice && user.requestedStatus !== 'offline') {
      // If the write fails, the heartbeat timeout sets the user offline instead.
      await database.updateDocument('users', user.id, {requestedStatus: 'offline'}).catch(noop);
    }
    dismissToast();
    await auth.signOut();
  });
}
