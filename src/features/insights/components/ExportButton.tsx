import {useTranslation} from 'react-i18next';

import {ActionMenu, IconButton} from '@shared/components';
import {useDisclosure} from '@shared/hooks';

import {useFilterLabels} from '../hooks/useFilterLabels';
import {useKpiExport} from '../hooks/useKpiExport';
import type {KpiReport} from '../hooks/useKpiReport';

const GROUPING_ICONS = {
  day: 'calendar-blank-outline',
  hour: 'clock-outline',
  queue: 'headset',
  agent: 'account-multiple-outline',
} as const;

export function ExportButton({report}: {report: KpiReport}) {
  const {t} = useTranslation();
  const menu = useDisclosure();
  const {summary} = useFilterLabels(report);
  const {execute: exportReport, isPending} = useKpiExport(report);
  const unfilteredDimensions = (['queue', 'agent'] as const).filter(
    dimension => report.scope[`${dimension}Id`] === null,
  );
  return (
    <>
      <IconButton
        icon="export-variant"
        label={t('insights.export.title')}
        isLoading={isPending}
        onPress={menu.open}
      />
      <ActionMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('insights.export.title')}
        subtitle={summary}
        actions={(['day', 'hour', ...unfilteredDimensions] as const).map(grouping => ({
          label: t(`insights.export.groupings.${grouping}`),
          icon: GROUPING_ICONS[grouping],
          onPress: () => exportReport(grouping),
        }))}
      />
    </>
  );
}
