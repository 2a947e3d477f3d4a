import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useSession} from '@core/session';
import {useWorkspace} from '@core/workspace';
import {getLocalDate, type EpochMs} from '@domain';
import {Avatar, CountBadge, Icon, ListRow, Text} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDay, formatTimeOfDay} from '@shared/utils';

import type {InboxRow} from '../hooks/useInbox';
import {useThreadName} from '../hooks/useThreadName';
import {getAuthorLabel} from '../services/getAuthorLabel';

function formatRowTime(at: EpochMs, timezone: string, now: EpochMs): string {
  const isToday = getLocalDate(at, timezone) === getLocalDate(now, timezone);
  return isToday ? formatTimeOfDay(at, timezone) : formatDay(at, timezone, now);
}

function getRowStatus({thread, outboxEntry}: InboxRow) {
  if (outboxEntry) {
    return outboxEntry.error
      ? ({labelKey: 'messages.outbox.refused', color: 'danger'} as const)
      : ({labelKey: 'messages.outbox.waiting', color: 'primary'} as const);
  }
  if (thread?.possibleOptOutBody) {
    return {labelKey: 'messages.possibleOptOut.label', color: 'warning'} as const;
  }
  if (thread && thread.failedMessageId === thread.lastMessage.id) {
    return {labelKey: 'messages.states.failed', color: 'danger'} as const;
  }
  return null;
}

function ThreadPreview({row}: {row: InboxRow}) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const {thread, outboxEntry} = row;
  const status = getRowStatus(row);
  const author = thread && getAuthorLabel(thread.lastMessage, userId);
  return (
    <Text
      color={thread?.isUnread ? 'text' : undefined}
      weight={thread?.isUnread ? 'medium' : undefined}>
      {status && <Text color={status.color} weight="medium">{`${t(status.labelKey)} · `}</Text>}
      {!status && author && `${author}: `}
      {outboxEntry?.body ?? thread?.lastMessage.body}
    </Text>
  );
}

export function ThreadRow({row}: {row: InboxRow}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timezone} = useWorkspace();
  const now = useNow();
  const {phone, thread, outboxEntry} = row;
  const {contact, name, title} = useThreadName(phone, thread);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={title}
      titleAccessory={
        contact?.optOutSms && (
          <Icon
            name="message-off-outline"
            size={16}
            color="textSecondary"
            label={t('messages.reasons.optedOut')}
          />
        )
      }
      subtitle={<ThreadPreview row={row} />}
      subtitleLineCount={2}
      value={formatRowTime(outboxEntry?.createdAt ?? thread?.lastMessageAt ?? now, timezone, now)}
      trailing={<CountBadge count={thread?.unreadCount ?? 0} />}
      onPress={() => navigation.navigate('MessageThread', {phone})}
    />
  );
}
