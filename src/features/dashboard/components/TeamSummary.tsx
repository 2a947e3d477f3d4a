import {useNavigation} from '@react-navigation/native';
import {countBy, sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {User} from '@domain';
import {useOpenAlerts} from '@features/alerts';
import {Column, LinkButton, ListGroup, SegmentedBar} from '@shared/components';
import {STATUS_TONES} from '@shared/theme';

import {MemberRow} from './MemberRow';
import {
  countLiveAlerts,
  getStatusGroup,
  ONLINE_STATUS_GROUPS,
  sortByStatus,
} from '../services/teamStatus';

const MAX_ROW_COUNT = 6;

/** The status bar of users and their first rows. queueId is set if they are one queue's members. */
export function TeamSummary({users, queueId}: {users: User[]; queueId?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: alerts = []} = useOpenAlerts();
  const sortedUsers = sortBy(sortByStatus(users), [user => countLiveAlerts(user, alerts) === 0]);
  const countsByGroup: Partial<Record<string, number>> = countBy(users, getStatusGroup);
  const segments = ONLINE_STATUS_GROUPS.map(group => {
    const count = countsByGroup[group] ?? 0;
    const label = t(`dashboard.team.groupCounts.${group}`, {count});
    return {value: count, tone: STATUS_TONES[group], label};
  });
  return (
    <ListGroup>
      <Column padding="lg">
        <SegmentedBar segments={segments} hasLegend />
      </Column>
      {sortedUsers.slice(0, MAX_ROW_COUNT).map(user => (
        <MemberRow key={user.id} user={user} />
      ))}
      {users.length > MAX_ROW_COUNT && (
        <Column padding="lg">
          <LinkButton
            label={t('dashboard.team.seeAll', {count: users.length})}
            size="small"
            align="center"
            onPress={() => navigation.navigate('TeamStatus', {queueId})}
          />
        </Column>
      )}
    </ListGroup>
  );
}
