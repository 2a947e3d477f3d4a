import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {useSession} from '@core/session';
import type {AgentStatus, User} from '@domain';
import {useAgentStatus} from '@features/presence';
import {useToast} from '@shared/components';

export function useChangeMemberStatus(): (user: User, status: AgentStatus) => Promise<void> {
  const {t} = useTranslation();
  const toast = useToast();
  const {userId} = useSession();
  const {changeStatus: changeOwnStatus} = useAgentStatus();
  const {execute: setAgentStatus} = useCommand('setAgentStatus');

  return async (user, status) => {
    // The user's own change also asks for the microphone and makes this phone the one that rings.
    if (user.id === userId) {
      await changeOwnStatus(status);
    } else if ((await setAgentStatus({userId: user.id, status})).isSuccess) {
      toast.showSuccess(
        t(`dashboard.team.${user.activeCallId === null ? 'statusChanged' : 'statusPending'}`, {
          name: user.name,
          status: t(`presence.statuses.${status}`),
        }),
      );
    }
  };
}
