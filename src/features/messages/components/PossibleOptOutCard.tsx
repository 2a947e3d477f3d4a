import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import type {MessageThread} from '@domain';
import {Button, ButtonRow, Card, CardHeader, IconTile, Text, useConfirm} from '@shared/components';

export function PossibleOptOutCard({thread}: {thread: MessageThread}) {
  const {t} = useTranslation();
  const {execute, isPending} = useCommand('resolvePossibleOptOut');
  const requestConfirmation = useConfirm();
  const {id: threadId, possibleOptOutBody: body, lastMessage} = thread;

  async function confirmOptOut() {
    const isConfirmed = await requestConfirmation({
      title: t('messages.possibleOptOut.confirmTitle'),
      message: t('messages.optedOut.customer'),
      confirmLabel: t('messages.possibleOptOut.confirmAction'),
    });
    if (isConfirmed) {
      await execute({threadId, isOptOut: true});
    }
  }

  return (
    <Card padding="md">
      <CardHeader
        role="alert"
        accessible
        leading={<IconTile icon="message-alert-outline" tone="warning" />}
        title={t('messages.possibleOptOut.title')}
        subtitle={t('messages.possibleOptOut.message')}
      />
      {body !== null && body !== lastMessage.body && (
        <Card variant="inset" padding="md">
          <Text numberOfLines={2}>{t('messages.possibleOptOut.quote', {body})}</Text>
        </Card>
      )}
      <ButtonRow>
        <Button
          label={t('messages.possibleOptOut.dismiss')}
          variant="outline"
          size="small"
          isDisabled={isPending}
          onPress={() => execute({threadId, isOptOut: false})}
        />
        <Button
          label={t('messages.possibleOptOut.confirm')}
          size="small"
          isDisabled={isPending}
          onPress={confirmOptOut}
        />
      </ButtonRow>
    </Card>
  );
}
