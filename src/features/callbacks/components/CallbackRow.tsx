import {useTranslation} from 'react-i18next';

import {useSession} from '@core/session';
import {isCallbackDue, type Callback, type CallbackClaimBlock} from '@domain';
import {Avatar, Badge, Button, ListRow} from '@shared/components';

import {useClaimCallback} from '../hooks/useClaimCallback';
import {useCallbackNow} from '../hooks/useOpenCallbacks';
import {formatCallbackName, formatCallbackSummary} from '../services/formatCallback';

const BADGE_TONES = {
  reserved: 'neutral',
  pending: 'warning',
  claimed: 'neutral',
  done: 'success',
  failed: 'danger',
} as const;

function StateBadge({callback, block}: {callback: Callback; block: CallbackClaimBlock}) {
  const {t} = useTranslation();
  const state = block === 'callbackReserved' ? 'reserved' : callback.state;
  return <Badge tone={BADGE_TONES[state]} label={t(`callbacks.states.${state}`)} />;
}

export function CallbackRow({callback, onPress}: {callback: Callback; onPress: () => void}) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const now = useCallbackNow();
  const {claimBlock, buttonProps} = useClaimCallback(callback);
  const name = formatCallbackName(callback);
  const callButton = (
    <Button
      {...buttonProps}
      size="small"
      variant={isCallbackDue(callback, now) ? 'primary' : 'tinted'}
      label={t('common.call')}
      aria-label={t('callbacks.callName', {name})}
    />
  );
  return (
    <ListRow
      leading={<Avatar name={callback.contactName} />}
      title={name}
      subtitle={formatCallbackSummary(callback, userId, now)}
      trailing={claimBlock && <StateBadge callback={callback} block={claimBlock} />}
      action={!claimBlock && callButton}
      onPress={onPress}
    />
  );
}

export function NoCallbacksRow() {
  const {t} = useTranslation();
  return (
    <ListRow
      icon="phone-check-outline"
      tone="success"
      title={t('callbacks.empty.title')}
      subtitle={t('callbacks.empty.message')}
    />
  );
}
