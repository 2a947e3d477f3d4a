import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCollection} from '@core/data';
import {useWorkspace} from '@core/workspace';
import {isMessageInThread} from '@domain';
import {
  Card,
  CardSkeleton,
  EmptyView,
  LinkButton,
  MessageBubble,
  QueryView,
} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDayAndTime, joinDetails} from '@shared/utils';

const VISIBLE_MESSAGE_COUNT = 4;
/** Allows for campaign messages that were never sent, which are not shown. */
const LOADED_MESSAGE_COUNT = 20;

export function ContactMessages({phone}: {phone: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {timezone} = useWorkspace();
  const now = useNow();
  const messages = useCollection('messages', {
    where: [['phone', '==', phone]],
    orderBy: [['at', 'desc']],
    limit: LOADED_MESSAGE_COUNT,
  });
  const data = messages.data?.filter(isMessageInThread).slice(0, VISIBLE_MESSAGE_COUNT).reverse();

  return (
    <QueryView
      isCompact
      query={{...messages, data}}
      skeleton={<CardSkeleton />}
      empty={
        <Card padding="none">
          <EmptyView
            isCompact
            illustration="messages"
            title={t('contacts.activity.noMessages')}
            message={t('contacts.activity.noMessagesHint')}
          />
        </Card>
      }>
      {items => (
        <>
          {items.map(message => (
            <MessageBubble
              key={message.id}
              text={message.body}
              isOutgoing={message.direction === 'outbound'}
              caption={joinDetails(
                message.authorName ?? message.campaignName,
                formatDayAndTime(message.at, timezone, now),
                message.state === 'failed' && t('contacts.activity.notDelivered'),
              )}
            />
          ))}
          <LinkButton
            align="center"
            label={t('contacts.activity.openThread')}
            onPress={() => navigation.navigate('MessageThread', {phone})}
          />
        </>
      )}
    </QueryView>
  );
}
