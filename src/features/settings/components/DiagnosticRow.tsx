import {lowerCase, upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {DiagnosticEntry} from '@core/diagnostics';
import {ListRow, type ListRowProps} from '@shared/components';
import {formatTimeOfDay, getDeviceTimezone, joinDetails} from '@shared/utils';

const EVENT_ICONS: Record<DiagnosticEntry['type'], Pick<ListRowProps, 'icon' | 'tone'>> = {
  appStarted: {icon: 'power', tone: 'neutral'},
  signedOut: {icon: 'logout', tone: 'neutral'},
  networkLost: {icon: 'wifi-off', tone: 'warning'},
  networkRestored: {icon: 'wifi', tone: 'success'},
  commandFailed: {icon: 'alert-circle-outline', tone: 'danger'},
  listenerFailed: {icon: 'sync-alert', tone: 'danger'},
  writeFailed: {icon: 'content-save-alert-outline', tone: 'danger'},
  audioConnected: {icon: 'volume-high', tone: 'success'},
  audioFailed: {icon: 'volume-off', tone: 'danger'},
  audioLost: {icon: 'volume-off', tone: 'warning'},
  screenCrashed: {icon: 'cellphone-remove', tone: 'danger'},
};

export function DiagnosticRow({entry: {type, subject, errorCode, at}}: {entry: DiagnosticEntry}) {
  const {t} = useTranslation();
  const details = joinDetails(subject && lowerCase(subject), errorCode && lowerCase(errorCode));
  return (
    <ListRow
      {...EVENT_ICONS[type]}
      title={t(`settings.diagnostics.events.${type}`)}
      subtitle={upperFirst(details)}
      value={formatTimeOfDay(at, getDeviceTimezone())}
    />
  );
}
