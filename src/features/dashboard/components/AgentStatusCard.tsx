import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@core/data';
import {useOpenRoute} from '@core/registry';
import {useSession} from '@core/session';
import {AGENT_STATUSES, type User} from '@domain';
import {getLiveCallRoute} from '@features/alerts';
import {
  Avatar,
  Button,
  Caption,
  Card,
  Column,
  Row,
  RowTitle,
  SegmentedControl,
  StatusDot,
  Text,
} from '@shared/components';
import {STATUS_TONES} from '@shared/theme';
import {formatList, joinDetails} from '@shared/utils';

import {MemberActivity} from './MemberActivity';
import {useChangeMemberStatus} from '../hooks/useChangeMemberStatus';
import {getSelectedStatus, getStatusGroup} from '../services/teamStatus';

export function AgentStatusCard({user}: {user: User}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isSelf = useSession().userId === user.id;
  const changeMemberStatus = useChangeMemberStatus();
  const openRoute = useOpenRoute();
  const liveCallId = user.activity === 'onCall' && !isSelf ? user.activeCallId : null;
  return (
    <Card>
      <Row>
        <Avatar name={user.name} size={56} />
        <Column flex={1} gap="xxs">
          <RowTitle variant="header">{user.name}</RowTitle>
          <Caption>{joinDetails(t(`common.roles.${user.role}`), formatList(user.skills))}</Caption>
          <Row gap="xs">
            <StatusDot tone={STATUS_TONES[getStatusGroup(user)]} />
            <Text variant="caption" weight="medium">
              <MemberActivity user={user} />
            </Text>
          </Row>
        </Column>
      </Row>
      {liveCallId !== null && (
        <Button
          label={t('dashboard.team.monitor')}
          icon="headphones"
          variant="tinted"
          onPress={() => openRoute(getLiveCallRoute(liveCallId))}
        />
      )}
      <Column gap="xs">
        {user.activeCallId !== null && <Caption>{t('dashboard.agentDetail.nextStatus')}</Caption>}
        <SegmentedControl
          role="radio"
          label={t('dashboard.team.changeStatus', {name: user.name})}
          options={AGENT_STATUSES.map(status => ({
            value: status,
            label: t(`presence.statuses.${status}`),
            dotTone: STATUS_TONES[status],
          }))}
          value={getSelectedStatus(user)}
          isDisabled={!isOnline}
          onChange={status => changeMemberStatus(user, status)}
        />
      </Column>
    </Card>
  );
}
