import {round} from 'es-toolkit';

import {computeKpis, formatCsv, type KpiCounters} from '@domain';
import {i18n} from '@shared/i18n';

const COUNT_COLUMNS = [
  'offeredCount',
  'answeredCount',
  'missedCount',
  'abandonedCount',
  'callbackCount',
  'overflowCount',
  'withinServiceLevelCount',
  'missedRingCount',
  'menuHangupCount',
  'afterHoursCount',
  'unqueuedCount',
  'outboundHandledCount',
  'conversionCount',
] as const;
const RATE_COLUMNS = ['answerRate', 'serviceLevel', 'abandonmentRate'] as const;
const DURATION_COLUMNS = [
  'averageAnswerSeconds',
  'averageHandleSeconds',
  'averageInboundHandleSeconds',
  'averageOutboundHandleSeconds',
] as const;
const LABEL_COLUMNS = ['date', 'weekday', 'hour', 'queue', 'agent', 'timezone'] as const;

export interface KpiCsvRow {
  labels: Partial<Record<(typeof LABEL_COLUMNS)[number], string>>;
  counters: KpiCounters;
}

function scaleValue(value: number | null, factor: number): number | null {
  return value === null ? null : round(value * factor, 2);
}

/** A figure without data is an empty cell. */
export function buildKpiCsv(rows: KpiCsvRow[]): string {
  const labelColumns = LABEL_COLUMNS.filter(column => rows.some(({labels}) => column in labels));
  const fields = [...labelColumns, ...COUNT_COLUMNS, ...RATE_COLUMNS, ...DURATION_COLUMNS].map(
    column => i18n.t(`insights.export.columns.${column}`),
  );
  const data = rows.map(({labels, counters}) => {
    const kpis = computeKpis(counters);
    return [
      ...labelColumns.map(column => labels[column]),
      ...COUNT_COLUMNS.map(column => counters[column]),
      ...RATE_COLUMNS.map(column => scaleValue(kpis[column], 100)),
      ...DURATION_COLUMNS.map(column => scaleValue(kpis[column], 1)),
    ];
  });
  return formatCsv([fields, ...data]);
}
