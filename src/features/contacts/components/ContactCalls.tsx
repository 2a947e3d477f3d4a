import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import type {Call} from '@domain';
import {describeCallResult} from '@features/history';
import {
  Badge,
  Card,
  EmptyView,
  LinkButton,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryView,
} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDayAndTime, formatDuration, joinDetails} from '@shared/utils';

import {useCustomerCalls} from '../hooks/useCustomerCalls';

const PAGE_SIZE = 5;

function ContactCallRow({call}: {call: Call}) {
  const navigation = useNavigation();
  const {timezone} = useWorkspace();
  const {dispositions} = useWorkspaceSettings();
  const now = useNow();
  const {label, tone, icon, iconTone} = describeCallResult(call, dispositions);

  return (
    <ListRow
      icon={icon}
      tone={iconTone}
      title={formatDayAndTime(call.startedAt, timezone, now)}
      subtitle={joinDetails(
        call.agentName ?? call.queueName,
        call.durationSeconds > 0 && formatDuration(call.durationSeconds),
      )}
      trailing={<Badge tone={tone} label={label} />}
      onPress={() => navigation.navigate('CallDetail', {callId: call.id})}
    />
  );
}

export function ContactCalls({phone}: {phone: string}) {
  const {t} = useTranslation();
  const canReadAllCalls = useHasRole('supervisor');
  const calls = useCustomerCalls(phone, PAGE_SIZE);

  return (
    <QueryView
      isCompact
      query={calls}
      skeleton={<ListSkeleton rowCount={2} />}
      empty={
        <Card padding="none">
          <EmptyView
            isCompact
            illustration="calls"
            title={t('contacts.activity.noCalls')}
            message={t(
              canReadAllCalls
                ? 'contacts.activity.noCallsMessage'
                : 'contacts.activity.noOwnCallsMessage',
            )}
          />
        </Card>
      }>
      {items => (
        <>
          <ListGroup>
            {items.map(call => (
              <ContactCallRow key={call.id} call={call} />
            ))}
          </ListGroup>
          {calls.hasMore && (
            <LinkButton
              align="center"
              label={t('contacts.activity.showMore')}
              isLoading={calls.isLoadingMore}
              onPress={calls.loadMore}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
