import {useTranslation} from 'react-i18next';

import {useAsyncAction} from '@core/data';
import {useDiagnosticsLog} from '@core/diagnostics';
import {useServices} from '@core/services';
import {
  Banner,
  Button,
  ButtonRow,
  EmptyView,
  groupByDay,
  GroupedList,
  Screen,
} from '@shared/components';
import {useNow} from '@shared/hooks';
import {getDeviceTimezone} from '@shared/utils';

import {DiagnosticRow} from '../components/DiagnosticRow';
import {formatDiagnosticsReport} from '../services/formatDiagnosticsReport';

export function DiagnosticsScreen() {
  const {t} = useTranslation();
  const {device, files} = useServices();
  const {entries, clearLog} = useDiagnosticsLog();
  const now = useNow();
  const share = useAsyncAction(() =>
    files.shareText({
      title: t('settings.diagnostics.shareTitle'),
      text: formatDiagnosticsReport(device.details, entries),
    }),
  );

  if (entries.length === 0) {
    return (
      <Screen title={t('settings.diagnostics.title')}>
        <EmptyView
          illustration="file"
          title={t('settings.diagnostics.emptyTitle')}
          message={t('settings.diagnostics.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('settings.diagnostics.title')}
      layout="fixed"
      footer={
        <ButtonRow>
          <Button variant="outline" label={t('common.clear')} onPress={clearLog} />
          <Button label={t('settings.diagnostics.share')} onPress={share.execute} />
        </ButtonRow>
      }>
      <GroupedList
        header={
          <Banner
            tone="primary"
            icon="shield-check-outline"
            message={t('settings.diagnostics.privacy')}
          />
        }
        sections={groupByDay(entries, ({at}) => at, getDeviceTimezone(), now)}
        getKey={({id}) => id}
        renderItem={entry => <DiagnosticRow entry={entry} />}
      />
    </Screen>
  );
}
