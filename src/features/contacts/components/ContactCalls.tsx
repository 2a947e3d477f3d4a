import {useTranslation} from 'react-i18next';

import type {QueryFilter} from '@core/backend';
import {usePagedCollection} from '@core/data';
import {useHasRole, useSession} from '@core/session';
import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import type {Call} from '@domain';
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

const PAGE_SIZE = 5;

const CALL_KIND_STYLES = {
  inbound: {icon: 'phone-incoming', tone: 'primary'},
  outbound: {icon: 'phone-outgoing', tone: 'success'},
  missed: {icon: 'phone-missed', tone: 'danger'},
  unanswered: {icon: 'phone-outgoing', tone: 'neutral'},
  voicemail: {icon: 'voicemail', tone: 'warning'},
} as const;

function getCallKind({direction, voicemail, answeredAt, endedAt}: Call) {
  if (voicemail) {
    return 'voicemail';
  }
  if (answeredAt !== null || endedAt === null) {
    return direction;
  }
  return direction === 'inbound' ? 'missed' : 'unanswered';
}

function ContactCallRow({call}: {call: Call}) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const now = useNow();
  const disposition = useWorkspaceSettings().dispositions.find(({id}) => id === call.disposition);
  const kind = getCallKind(call);

  return (
    <ListRow
      {...CALL_KIND_STYLES[kind]}
      title={t(`contacts.activity.callKinds.${kind}`)}
      subtitle={joinDetails(
        formatDayAndTime(call.startedAt, timezone, now),
        call.agentName ?? call.queueName,
        call.durationSeconds > 0 && formatDuration(call.durationSeconds),
      )}
      trailing={
        disposition && (
          <Badge
            tone={disposition.isConversion ? 'success' : 'neutral'}
            label={disposition.label}
          />
        )
      }
    />
  );
}

export function ContactCalls({phone}: {phone: string}) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const canReadAllCalls = useHasRole('supervisor');
  const accessFilters: QueryFilter<'calls'>[] = canReadAllCalls
    ? []
    : [['participantIds', 'array-contains', userId]];
  const calls = usePagedCollection(
    'calls',
    {where: [['customerPhone', '==', phone], ...accessFilters], orderBy: [['startedAt', 'desc']]},
    PAGE_SIZE,
  );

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
