import {useTranslation} from 'react-i18next';

import {useSession} from '@core/session';
import {getUserLeg, SECOND_MS, type Call} from '@domain';
import {Banner} from '@shared/components';
import {useDebouncedValue} from '@shared/hooks';

import {useAudioControls} from '../hooks/useAudioControls';

/** Says why the customer cannot hear the agent. */
export function CallStateBanner({call}: {call: Call}) {
  const {t} = useTranslation();
  const {isConnected} = useAudioControls();
  const legState = getUserLeg(call, useSession().userId)?.state;
  // The device and the server learn of a connection or a hang-up a moment apart.
  const isAudioLost = useDebouncedValue(legState === 'connected' && !isConnected, SECOND_MS);

  if (legState === 'reconnecting' || (isAudioLost && !isConnected)) {
    return (
      <Banner
        tone="warning"
        icon="access-point-network"
        title={t('call.reconnecting.title')}
        message={t('call.reconnecting.message')}
      />
    );
  }
  return (
    call.state === 'hold' && (
      <Banner icon="music-note" title={t('call.hold.title')} message={t('call.hold.message')} />
    )
  );
}
