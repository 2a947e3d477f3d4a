import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListGroup, ListRow, ListSkeleton, QueryView} from '@shared/components';

import {InvitationCard} from './InvitationCard';
import {MembershipRow} from './MembershipRow';
import type {WorkspacePicker} from '../hooks/useWorkspacePicker';

export function WorkspaceOptions({picker}: {picker: WorkspacePicker}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {memberships, invitations, currentId, openingId} = picker;
  const variant = currentId ? 'raised' : 'outlined';
  return (
    <>
      {invitations.map(invitation => (
        <InvitationCard
          key={invitation.workspaceId}
          invitation={invitation}
          variant={variant}
          onStale={picker.refreshLists}
        />
      ))}
      <QueryView query={memberships} skeleton={<ListSkeleton rowCount={2} />} isEmpty={() => false}>
        {membershipList => (
          <ListGroup variant={variant}>
            {membershipList.map(membership => (
              <MembershipRow
                key={membership.workspaceId}
                membership={membership}
                isCurrent={membership.workspaceId === currentId}
                isOpening={membership.workspaceId === openingId}
                onPress={() => picker.openMembership(membership)}
              />
            ))}
            <ListRow
              icon="plus"
              tone="neutral"
              title={t('auth.workspaces.create')}
              onPress={() => navigation.navigate('CreateWorkspace')}
            />
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
