import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {useSession} from '@core/session';
import {EmptyView, ListGroup, ListSkeleton, QueryView, Screen} from '@shared/components';

import {MemberQueuesSection} from '../components/MemberQueuesSection';
import {MemberRoleSection} from '../components/MemberRoleSection';
import {MemberSummary} from '../components/MemberSummary';
import {RemoveMemberRow} from '../components/RemoveMemberRow';
import {RoleSkeleton} from '../components/RoleOptions';
import {useTeam, type Team} from '../hooks/useTeam';

export function MemberDetailScreen({route}: RouteProps<'MemberDetail'>) {
  const {t} = useTranslation();
  const teamQuery = useTeam();
  const {userId} = route.params;
  const isSelf = useSession().userId === userId;

  function renderMember(team: Team) {
    const user = team.users.find(({id}) => id === userId);
    if (!user) {
      return <EmptyView illustration="team" title={t('team.member.missing')} />;
    }
    return (
      <>
        <MemberSummary user={user} team={team} />
        <MemberRoleSection user={user} users={team.users} />
        <MemberQueuesSection user={user} queues={team.queues} />
        {!isSelf && (
          <ListGroup>
            <RemoveMemberRow user={user} />
          </ListGroup>
        )}
      </>
    );
  }

  const skeleton = (
    <>
      <ListSkeleton rowCount={1} leading="avatar" />
      <ListSkeleton rowCount={3} />
      <RoleSkeleton />
    </>
  );
  return (
    <Screen title={t('team.member.title')}>
      <QueryView query={teamQuery} skeleton={skeleton}>
        {renderMember}
      </QueryView>
    </Screen>
  );
}
