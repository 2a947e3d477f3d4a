import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {formatPhone, type Campaign, type Message, type MessageState} from '@domain';
import {Avatar, Badge, ListRow} from '@shared/components';
import {useIsSmallScreen, useNow} from '@shared/hooks';
import type {Tone} from '@shared/theme';
import {formatRelativeTime, joinDetails} from '@shared/utils';

const STATE_TONES: Partial<Record<MessageState, Tone>> = {
  held: 'accent',
  sending: 'primary',
  sent: 'primary',
  delivered: 'success',
  unconfirmed: 'warning',
  failed: 'danger',
};

export function RecipientRow({message, campaign}: {message: Message; campaign: Campaign}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const {phone, contactName, state, reason, dueAt} = message;

  function describeHold(releaseAt: number): string {
    return releaseAt < campaign.expiresAt
      ? t('campaigns.recipients.heldUntil', {time: formatRelativeTime(releaseAt, now)})
      : t('campaigns.recipients.heldUntilExpiry');
  }

  const details = joinDetails(
    reason && t(`messages.reasons.${reason}`),
    state === 'held' && dueAt !== null && dueAt > now && describeHold(dueAt),
    state === 'unconfirmed' && t('campaigns.recipients.unconfirmed'),
    message.hasReply && t('campaigns.recipients.replied'),
    message.hasOptOut && t('messages.reasons.optedOut'),
  );
  return (
    <ListRow
      leading={!useIsSmallScreen() && <Avatar name={contactName} />}
      title={contactName ?? formatPhone(phone)}
      subtitle={compact([contactName && formatPhone(phone), details]).join('\n')}
      trailing={<Badge tone={STATE_TONES[state]} label={t(`messages.states.${state}`)} />}
      onPress={() => navigation.navigate('MessageThread', {phone})}
    />
  );
}
