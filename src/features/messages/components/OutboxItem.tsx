import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useAsyncAction, useConnectionStatus} from '@core/data';
import {useAppDispatch} from '@core/store';
import {Column, LinkButton, MessageBubble, Row, Text} from '@shared/components';
import {getErrorMessage} from '@shared/i18n';
import {joinDetails} from '@shared/utils';

import {useMessageDraft} from '../hooks/useMessageDraft';
import type {OutboxEntry} from '../messagesSlice';
import {removeOutboxEntry, setOutboxError} from '../services/outbox';

export function OutboxItem({entry: {messageId, phone, body, error}}: {entry: OutboxEntry}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isConnected = useConnectionStatus() === 'connected';
  const [draft, setDraft] = useMessageDraft(phone);
  const retryEntry = useAsyncAction(() => dispatch(setOutboxError(messageId, null)));
  const deleteEntry = useAsyncAction(() => dispatch(removeOutboxEntry(messageId)));
  const editEntry = useAsyncAction(() => {
    setDraft(compact([body, draft]).join('\n'));
    return dispatch(removeOutboxEntry(messageId));
  });

  if (!error) {
    const caption = t(isConnected ? 'messages.states.sending' : 'messages.outbox.waiting');
    return <MessageBubble isOutgoing text={body} caption={caption} />;
  }
  return (
    <Column gap="xs">
      <MessageBubble
        isOutgoing
        text={body}
        caption={
          <Text role="alert" color="danger" weight="medium">
            {joinDetails(t('messages.outbox.refused'), getErrorMessage(error))}
          </Text>
        }
      />
      <Row justify="flex-end" gap="xl">
        {error.code === 'recipientOptedOut' ? (
          <LinkButton
            label={t('common.delete')}
            icon="trash-can-outline"
            size="small"
            tone="danger"
            onPress={() => deleteEntry.execute()}
          />
        ) : (
          <LinkButton
            label={t('common.edit')}
            icon="pencil-outline"
            size="small"
            onPress={() => editEntry.execute()}
          />
        )}
        <LinkButton
          label={t('common.retry')}
          icon="refresh"
          size="small"
          onPress={() => retryEntry.execute()}
        />
      </Row>
    </Column>
  );
}
