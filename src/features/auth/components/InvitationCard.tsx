import {useTranslation} from 'react-i18next';

import {useAsyncAction, useCommand, useSendCommand} from '@core/data';
import {openWorkspace} from '@core/session';
import {useAppDispatch} from '@core/store';
import type {ReceivedInvitation} from '@domain';
import {
  Button,
  ButtonRow,
  Caption,
  Card,
  Column,
  IconTile,
  Row,
  Text,
  useConfirm,
} from '@shared/components';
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
      title: t('workspace.picker.declineTitle'),
      message: t('workspace.picker.declineMessage', {workspaceName}),
      confirmLabel: t('workspace.picker.decline'),
      isDestructive: true,
    });
    if (isConfirmed && (await decline.execute({workspaceId})).isSuccess) {
      onStale();
    }
  }

  return (
    <Card variant={variant}>
      <Row>
        <IconTile text={getInitials(workspaceName)} tone="accent" />
        <Column flex={1} gap="xxs">
          <Text variant="title">{workspaceName}</Text>
          <Caption>
            {joinDetails(t(`common.roles.${role}`), t('workspace.picker.invitedBy', {inviterName}))}
          </Caption>
        </Column>
      </Row>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('workspace.picker.decline')}
          isLoading={decline.isPending}
          isDisabled={accept.isPending}
          onPress={declineInvitation}
        />
        <Button
          label={t('workspace.picker.join')}
          aria-label={t('workspace.picker.joinLabel', {workspaceName})}
          isLoading={accept.isPending}
          isDisabled={decline.isPending}
          onPress={acceptInvitation}
        />
      </ButtonRow>
    </Card>
  );
}
