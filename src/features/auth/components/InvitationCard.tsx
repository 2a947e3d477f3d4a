import {useTranslation} from 'react-i18next';

import {useAsyncAction, useCommand, useSendCommand} from '@core/data';
import {openWorkspace} from '@core/session';
import {useAppDispatch} from '@core/store';
import type {ReceivedInvitation} from '@domain';
import {Button, ButtonRow, Card, CardHeader, IconTile, useConfirm} from '@shared/components';
import {getInitials, joinDetails} from '@shared/utils';

interface InvitationCardProps {
  invitation: ReceivedInvitation;
  variant: 'raised' | 'outlined';
  /** Called when the listed invitations or memberships may be out of date. */
  onStale: () => void;
}

export function InvitationCard({invitation, variant, onStale}: InvitationCardProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const sendCommand = useSendCommand();
  const requestConfirmation = useConfirm();
  const {workspaceId, workspaceName, inviterName, role} = invitation;
  const decline = useCommand('declineInvitation');
  const accept = useAsyncAction(async () => {
    await sendCommand('acceptInvitation', {workspaceId});
    await dispatch(openWorkspace(workspaceId));
  });

  async function acceptInvitation() {
    if (!(await accept.execute()).isSuccess) {
      onStale();
    }
  }

  async function declineInvitation() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.workspaces.declineTitle'),
      message: t('auth.workspaces.declineMessage', {workspaceName}),
      confirmLabel: t('auth.workspaces.decline'),
      isDestructive: true,
    });
    if (isConfirmed && (await decline.execute({workspaceId})).isSuccess) {
      onStale();
    }
  }

  return (
    <Card variant={variant}>
      <CardHeader
        leading={<IconTile text={getInitials(workspaceName)} tone="accent" />}
        title={workspaceName}
        subtitle={joinDetails(
          t(`common.roles.${role}`),
          t('auth.workspaces.invitedBy', {inviterName}),
        )}
      />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('auth.workspaces.decline')}
          isLoading={decline.isPending}
          isDisabled={accept.isPending}
          onPress={declineInvitation}
        />
        <Button
          label={t('auth.workspaces.join')}
          aria-label={t('auth.workspaces.joinLabel', {workspaceName})}
          isLoading={accept.isPending}
          isDisabled={decline.isPending}
          onPress={acceptInvitation}
        />
      </ButtonRow>
    </Card>
  );
}
