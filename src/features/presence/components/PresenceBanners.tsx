import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useAsyncAction} from '@core/data';
import {requireMicrophone} from '@core/permissionStatus';
import {useRememberedValue, type RememberedValue} from '@core/preferences';
import {useServices} from '@core/services';
import {useCurrentUser} from '@core/workspace';
import {Banner} from '@shared/components';

import {PermissionBanner} from './PermissionBanner';
import {useCallDevice} from '../hooks/useCallDevice';

const IS_SUSPENSION_BANNER_DISMISSED: RememberedValue<boolean> = {
  key: 'presence.isSuspensionBannerDismissed',
  schema: z.boolean(),
  defaultValue: false,
};

const REASON_ICONS = {
  ringTimeout: 'phone-missed-outline',
  heartbeatTimeout: 'cloud-off-outline',
  supervisor: 'account-supervisor-outline',
} as const;

function StatusReasonBanner() {
  const {t} = useTranslation();
  const {statusReason, requestedStatus} = useCurrentUser();
  if (!statusReason) {
    return null;
  }
  const status = t(`presence.statuses.${requestedStatus}`);
  return (
    <Banner
      tone="warning"
      icon={REASON_ICONS[statusReason]}
      title={t(`presence.reasons.${statusReason}.title`, {status})}
      message={t(`presence.reasons.${statusReason}.message`)}
    />
  );
}

function OtherDeviceBanner() {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const {status} = useCurrentUser();
  const {otherDeviceName, writeHeartbeat} = useCallDevice();
  const {execute, isPending} = useAsyncAction(async () => {
    await requireMicrophone(permissions);
    await writeHeartbeat();
  });
  if (otherDeviceName === null || status === 'offline') {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon="cellphone-link"
      title={t('presence.otherDevice.title')}
      message={t('presence.otherDevice.message', {deviceName: otherDeviceName})}
      action={{label: t('presence.otherDevice.action'), isLoading: isPending, onPress: execute}}
    />
  );
}

function SuspensionBanner() {
  const {t} = useTranslation();
  const {device} = useServices();
  const {requestedStatus} = useCurrentUser();
  const [isDismissed, setIsDismissed] = useRememberedValue(IS_SUSPENSION_BANNER_DISMISSED);
  if (!device.suspendsInBackground || requestedStatus !== 'available' || isDismissed) {
    return null;
  }
  return (
    <Banner
      title={t('presence.suspension.title')}
      message={t('presence.suspension.message')}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

/** Everything that can keep a call from reaching this device. */
export function PresenceBanners() {
  return (
    <>
      <PermissionBanner name="microphone" />
      <StatusReasonBanner />
      <OtherDeviceBanner />
      <PermissionBanner name="notifications" />
      <SuspensionBanner />
    </>
  );
}
