import {noop} from 'es-toolkit';

import {useBackend} from '@core/backend';
import {useAsyncAction, useDatabase, useIsOnline} from '@core/data';
import {ClientError} from '@core/errors';
import {useCurrentUser} from '@core/workspace';
import {useUnsentMessageCount} from '@features/messages';
import {useCallDevice} from '@features/presence';
import {useToast} from '@shared/components';

import {useSignOutConfirmation} from './useSignOutConfirmation';

export function useSignOut() {
  const {auth} = useBackend();
  const database = useDatabase();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const {isThisDevice} = useCallDevice();
  const unsentCount = useUnsentMessageCount();
  const confirmSignOut = useSignOutConfirmation();
  const {dismissToast} = useToast();

  return useAsyncAction(async () => {
    if (isOnline && isThisDevice && user.activeCallId) {
      throw new ClientError('signOutDuringCall', `activeCallId is ${user.activeCallId}`);
    }
    if (!(await confirmSignOut(unsentCount))) {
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
