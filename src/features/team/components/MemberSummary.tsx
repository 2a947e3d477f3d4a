import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useWorkspace} from '@core/workspace';
import type {User} from '@domain';
import {MemberSkillsSheet} from '@features/queues';
import {Avatar, ListGroup, ListRow} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {formatInstant} from '@shared/utils';

import type {Team} from '../hooks/useTeam';

export function MemberSummary({user, team}: {user: User; team: Team}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const skillsSheet = useDisclosure();
  const date = formatInstant(user.createdAt, useWorkspace().timezone, 'dateWithYear');
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.name} size={48} />}
          title={user.name}
          subtitle={t('team.member.joined', {date})}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="email-outline"
          tone="neutral"
          title={t('team.member.email')}
          subtitle={user.email}
        />
        <ListRow
          icon="tag-multiple-outline"
          tone="warning"
          title={t('team.skills')}
          subtitle={user.skills.join(', ') || t('common.none')}
          onPress={skillsSheet.open}
        />
        <ListRow
          icon="chart-line"
          title={t('team.member.performance')}
          onPress={() => navigation.navigate('AgentDetail', {userId: user.id})}
        />
      </ListGroup>
      {skillsSheet.isOpen && (
        <MemberSkillsSheet
          user={user}
          users={team.users}
          requiredSkills={team.queues.flatMap(({requiredSkills}) => requiredSkills)}
          onClosed={skillsSheet.close}
        />
      )}
    </>
  );
}
