import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useOpenRoute} from '@core/registry';
import type {User} from '@domain';
import {getLiveCallRoute, useOpenAlerts} from '@features/alerts';
import {Avatar, Badge, ListRow} from '@shared/components';

import {MemberActivity} from './MemberActivity';
import {StatusButton} from './StatusButton';
import {useChangeMemberStatus} from '../hooks/useChangeMemberStatus';
import {countLiveAlerts, getSelectedStatus, getStatusGroup} from '../services/teamStatus';

/** Opens the member's call if it has an alert, and otherwise their status. */
function MemberAction({user}: {user: User}) {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const changeMemberStatus = useChangeMemberStatus();
  const alertCount = countLiveAlerts(user, useOpenAlerts().data ?? []);
  const {activeCallId} = user;
  if (alertCount > 0 && activeCallId !== null) {
    return (
      <Badge
        tone="danger"
        icon="alert-outline"
        label={t('dashboard.alerts.count', {count: alertCount})}
        onPress={() => openRoute(getLiveCallRoute(activeCallId))}
      />
    );
  }
  return (
    <StatusButton
      title={t('dashboard.team.changeStatus', {name: user.name})}
      group={getStatusGroup(user)}
      selectedStatus={getSelectedStatus(user)}
      onChange={status => changeMemberStatus(user, status)}
    />
  );
}

export function MemberRow({user}: {user: User}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={<MemberActivity user={user} hasStatusBadge />}
      action={<MemberAction key={user.id} user={user} />}
      onPress={() => navigation.navigate('AgentDetail', {userId: user.id})}
    />
  );
}
