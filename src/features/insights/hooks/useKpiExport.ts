import {groupBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useAsyncAction, useDatabase} from '@core/data';
import {useServices} from '@core/services';
import {useWorkspace} from '@core/workspace';
import {getDateWeekday, listReportDates, sumKpiDays, sumKpisByHour} from '@domain';
import {formatWeekday} from '@shared/utils';

import {useFilterLabels} from './useFilterLabels';
import type {KpiReport} from './useKpiReport';
import {buildBreakdown} from '../services/breakdown';
import {buildKpiCsv, type KpiCsvRow} from '../services/buildKpiCsv';
import {formatHour} from '../services/formatHour';
import {buildBreakdownQuery, type KpiDimension} from '../services/kpiQueries';

export type ExportGrouping = 'day' | 'hour' | KpiDimension;

function listDayRows({days, range}: KpiReport): KpiCsvRow[] {
  const daysByDate = groupBy(days, ({date}) => date);
  return listReportDates(range).map(date => ({
    labels: {date, weekday: formatWeekday(getDateWeekday(date), 'long')},
    counters: sumKpiDays(daysByDate[date] ?? []),
  }));
}

function listHourRows({days}: KpiReport): KpiCsvRow[] {
  return sumKpisByHour(days).map(({hour, counters}) => ({
    labels: {hour: formatHour(hour)},
    counters,
  }));
}

/** Shares the report as a CSV file with one row per day, hour, queue or agent. */
export function useKpiExport(report: KpiReport) {
  const {t} = useTranslation();
  const {files} = useServices();
  const {timezone} = useWorkspace();
  const database = useDatabase();
  const {queueName, agentName} = useFilterLabels(report);

  async function loadRows(grouping: ExportGrouping): Promise<KpiCsvRow[]> {
    if (grouping === 'day' || grouping === 'hour') {
      return grouping === 'day' ? listDayRows(report) : listHourRows(report);
    }
    const [days, subjects] = await Promise.all([
      database.getDocuments('kpiRollups', buildBreakdownQuery(grouping, report)),
      database.getDocuments(grouping === 'queue' ? 'queues' : 'users', {
        orderBy: [['name', 'asc']],
      }),
    ]);
    return buildBreakdown(grouping, days, subjects).map(({name, counters}) => ({
      labels: {[grouping]: name},
      counters,
    }));
  }

  return useAsyncAction(async (grouping: ExportGrouping) => {
    const filterLabels = {
      queue: queueName ?? t('insights.filters.allQueues'),
      agent: agentName ?? t('insights.filters.allAgents'),
      timezone,
    };
    const rows = await loadRows(grouping);
    await files.shareFile({
      name: `insights-by-${grouping}-${report.range.startDate}-to-${report.range.endDate}.csv`,
      mimeType: 'text/csv',
      content: buildKpiCsv(rows.map(row => ({...row, labels: {...filterLabels, ...row.labels}}))),
    });
  });
}
