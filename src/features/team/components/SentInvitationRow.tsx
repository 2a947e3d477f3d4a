import {useTranslation} from 'react-i18next';

import {useAsyncAction, useCommand} from '@core/data';
import {useWorkspace} from '@core/workspace';
import {INVITATION_LIFETIME_DAYS, isInvitationPending, type Invitation} from '@domain';
import {ActionMenu, Badge, IconTile, ListRow, Spinner, useToast} from '@shared/components';
import {useDisclosure, useNow} from '@shared/hooks';
import {formatInstant, joinDetails} from '@shared/utils';

import {useSendInvitation} from '../hooks/useSendInvitation';

export function SentInvitationRow({invitation}: {invitation: Invitation}) {
  const {t} = useTranslation();
  const toast = useToast();
  const menu = useDisclosure();
  const resend = useAsyncAction(useSendInvitation());
  const revoke = useCommand('revokeInvitation');
  const isExpired = !isInvitationPending(invitation, useNow());
  const date = formatInstant(invitation.expiresAt, useWorkspace().timezone, 'shortDate');
  const expiredBadge = isExpired && <Badge tone="warning" label={t('team.invitation.expired')} />;

  async function revokeInvitation() {
    if ((await revoke.execute({invitationId: invitation.id})).isSuccess) {
      toast.showSuccess(t('team.invitation.revoked'));
    }
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="email-outline" tone="neutral" isRound />}
        title={invitation.email}
        subtitle={joinDetails(
          t(`common.roles.${invitation.role}`),
          !isExpired && t('team.invitation.expires', {date}),
        )}
        trailing={resend.isPending || revoke.isPending ? <Spinner /> : expiredBadge}
        onPress={menu.open}
      />
      <ActionMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={invitation.email}
        actions={[
          {
            icon: 'email-sync-outline',
            label: t('team.invitation.resend'),
            description: t('team.invitation.resendHint', {dayCount: INVITATION_LIFETIME_DAYS}),
            onPress: () => resend.execute(invitation),
          },
          {
            icon: 'email-remove-outline',
            label: t('team.invitation.revoke'),
            isDestructive: true,
            onPress: revokeInvitation,
          },
        ]}
      />
    </>
  );
}
