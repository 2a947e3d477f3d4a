import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useHasRole} from '@core/session';
import {usePhoneNumbers, useWorkspace} from '@core/workspace';
import {
  canPlaceCalls,
  countConnectionsUntilFullRatio,
  getEffectiveDialRatio,
  MAX_ABANDON_RATE,
  MINUTE_MS,
  SECOND_MS,
  type DialerSession,
  type DialerStatus,
  type DialerWait,
} from '@domain';
import {Banner, type IconName} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDurationUnits, formatPercent, formatTimeOfDay, formatTimezone} from '@shared/utils';

const WAIT_ICONS: Record<DialerWait['reason'], IconName> = {
  noVoiceNumber: 'phone-off-outline',
  dailyLimit: 'gauge-full',
  outsideHours: 'weather-night',
  retryDelay: 'timer-sand',
  leadsInProgress: 'flag-checkered',
  inboundCallers: 'phone-incoming-outline',
  agentsBusy: 'headset',
};

/** Follows the live numbers, because a session without agents refreshes its status only rarely. */
export function NoNumberBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const {data: numbers} = usePhoneNumbers();
  if (!numbers || numbers.some(canPlaceCalls)) {
    return null;
  }
  const action = {
    label: t('dialer.waits.noVoiceNumber.action'),
    onPress: () => navigation.navigate('BuyNumber'),
  };
  return (
    <Banner
      tone="warning"
      icon={WAIT_ICONS.noVoiceNumber}
      title={t('dialer.waits.noVoiceNumber.title')}
      message={t('dialer.waits.noVoiceNumber.message')}
      action={isAdmin ? action : undefined}
    />
  );
}

/** Says why nothing is being dialed, and when that ends. */
export function WaitBanner({status}: {status: DialerStatus}) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const now = useNow();
  if (!status.wait || status.wait.reason === 'noVoiceNumber' || status.inFlightCount > 0) {
    return null;
  }
  const {reason} = status.wait;
  const icon = WAIT_ICONS[reason];
  if (reason === 'leadsInProgress' || reason === 'inboundCallers' || reason === 'agentsBusy') {
    const key = `dialer.waits.${reason}` as const;
    return <Banner icon={icon} title={t(`${key}.title`)} message={t(`${key}.message`)} />;
  }
  const resumesAt = status.wait.resumesAt ?? now;
  const remainingMinutes = Math.max(1, Math.round((resumesAt - now) / MINUTE_MS));
  return (
    <Banner
      tone="warning"
      icon={icon}
      title={t(`dialer.waits.${reason}`, {count: status.outsideHoursCount})}
      message={t('dialer.waits.resumesAt', {
        duration: formatDurationUnits((remainingMinutes * MINUTE_MS) / SECOND_MS),
        time: formatTimeOfDay(resumesAt, timezone),
        timezone: formatTimezone(timezone),
      })}
    />
  );
}

export function SlowdownBanner({session}: {session: DialerSession}) {
  const {t} = useTranslation();
  const {mode, dialRatio, counters} = session;
  if (mode !== 'auto' || getEffectiveDialRatio(session) === dialRatio) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="speedometer-slow"
      title={t('dialer.waits.slowed')}
      message={t('dialer.waits.slowedMessage', {
        abandoned: counters.abandoned,
        answered: counters.abandoned + counters.connected,
        limit: formatPercent(MAX_ABANDON_RATE, 1),
        ratio: dialRatio,
        count: countConnectionsUntilFullRatio(counters),
      })}
    />
  );
}
