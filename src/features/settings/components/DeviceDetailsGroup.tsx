import {useTranslation} from 'react-i18next';

import {useServices} from '@core/services';
import {useCallDevice} from '@features/presence';
import {DetailRow, ListGroup} from '@shared/components';

export function DeviceDetailsGroup() {
  const {t} = useTranslation();
  const {name, model, systemName, systemVersion, appVersion, buildNumber} =
    useServices().device.details;
  const {isThisDevice, otherDeviceName} = useCallDevice();
  const callDeviceName = isThisDevice ? t('settings.audio.thisPhone') : otherDeviceName;
  return (
    <ListGroup>
      <DetailRow
        label={t('settings.audio.callDevice')}
        value={callDeviceName ?? t('settings.audio.noCallDevice')}
      />
      <DetailRow label={t('settings.audio.deviceName')} value={name} />
      <DetailRow label={t('settings.audio.model')} value={model} />
      <DetailRow label={t('settings.audio.system')} value={`${systemName} ${systemVersion}`} />
      <DetailRow label={t('settings.audio.appVersion')} value={`${appVersion} (${buildNumber})`} />
    </ListGroup>
  );
}
