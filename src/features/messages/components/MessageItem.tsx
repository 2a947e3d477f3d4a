import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {useSession} from '@core/session';
import {useWorkspace} from '@core/workspace';
import {canRetryMessage, type Message} from '@domain';
import {Column, LinkButton, MessageBubble, Text} from '@shared/components';
import {formatTimeOfDay, joinDetails} from '@shared/utils';

import {getAuthorLabel} from '../services/getAuthorLabel';

function DeliveryState({message: {state, reason}}: {message: Message}) {
  const {t} = useTranslation();
  const isFailed = state === 'failed';
  const text = joinDetails(
    t(`messages.states.${state}`),
    reason && t(`messages.reasons.${reason}`),
  );
  if (!isFailed && state !== 'unconfirmed') {
    return text;
  }
  return (
    <Text color={isFailed ? 'danger' : 'warning'} weight="medium">
      {text}
    </Text>
  );
}

export function MessageItem({message}: {message: Message}) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const retryMessage = useCommand('retryMessage');
  const time = formatTimeOfDay(message.at, useWorkspace().timezone);

  if (message.direction === 'inbound') {
    return <MessageBubble text={message.body || t('messages.thread.emptyBody')} caption={time} />;
  }
  const source =
    message.origin === 'autoReply'
      ? t('messages.thread.autoReply')
      : (message.campaignName ?? getAuthorLabel(message, userId));
  return (
    <Column gap="xs">
      <MessageBubble
        isOutgoing
        text={message.body}
        caption={
          <>
            {joinDetails(source, time)} · <DeliveryState message={message} />
          </>
        }
      />
      {canRetryMessage(message) && (
        <LinkButton
          label={t('common.retry')}
          icon="refresh"
          size="small"
          align="flex-end"
          isLoading={retryMessage.isPending}
          onPress={() => retryMessage.execute({messageId: message.id})}
        />
      )}
    </Column>
  );
}
