import {compact, sumBy, uniq} from 'es-toolkit';

import {formatPhone, getHandlings, type Call, type Disposition} from '@domain';
import {getCustomerName} from '@features/call';
import {describeCallResult} from '@features/history';
import {i18n, type TranslationKey} from '@shared/i18n';
import {
  formatDuration,
  formatInstant,
  formatTimeOfDay,
  formatTimezone,
  getFirstName,
} from '@shared/utils';

interface MetadataRow {
  label: string;
  value: string;
}

function createRow(labelKey: TranslationKey, value: string | false | null): MetadataRow | null {
  return value ? {label: i18n.t(labelKey), value} : null;
}

function formatStartTime({startedAt}: Call, timezone: string): string {
  const day = formatInstant(startedAt, timezone, 'dateWithYear');
  const time = `${formatTimeOfDay(startedAt, timezone)} ${formatTimezone(timezone)}`;
  return i18n.t('formats.dayAndTime', {day, time});
}

export function listMetadataRows(call: Call, timezone: string): MetadataRow[] {
  const handlings = getHandlings(call);
  const agentNames = uniq(compact([...handlings.map(({agentName}) => agentName), call.agentName]));
  const wrapUpSeconds = sumBy(handlings, handling => handling.wrapUpSeconds ?? 0);
  const hasWaited = call.direction === 'inbound' && call.visits.length > 0;
  return compact([
    createRow('callDetail.details.direction', i18n.t(`call.directions.${call.direction}`)),
    createRow(
      'callDetail.details.from',
      call.from ? formatPhone(call.from) : i18n.t('common.withheldNumber'),
    ),
    createRow('callDetail.details.to', formatPhone(call.to)),
    createRow('callDetail.details.startedAt', formatStartTime(call, timezone)),
    createRow('callDetail.details.queue', call.queueName),
    createRow('callDetail.details.agent', agentNames.join(', ')),
    createRow('callDetail.details.wait', hasWaited && formatDuration(call.waitSeconds)),
    createRow(
      'callDetail.details.talk',
      call.durationSeconds > 0 && formatDuration(call.durationSeconds),
    ),
    createRow('callDetail.details.wrapUp', wrapUpSeconds > 0 && formatDuration(wrapUpSeconds)),
  ]);
}

/** Each agent's wrap-up note. */
export function listNoteRows(call: Call): MetadataRow[] {
  return getHandlings(call).flatMap(({agentName, note}) =>
    note
      ? {label: i18n.t('callDetail.details.note', {name: getFirstName(agentName)}), value: note}
      : [],
  );
}

/** Includes neither the recording nor the transcript, which stay behind the access check. */
export function formatSharedCall(call: Call, timezone: string, dispositions: Disposition[]) {
  const title = i18n.t('callDetail.details.shareTitle', {name: getCustomerName(call)});
  const rows = compact([
    ...listMetadataRows(call, timezone),
    createRow('history.filters.disposition', describeCallResult(call, dispositions).label),
    createRow('callDetail.quality.title', call.qaScore !== null && String(call.qaScore)),
    ...listNoteRows(call),
  ]);
  return {title, text: [title, ...rows.map(({label, value}) => `${label}: ${value}`)].join('\n')};
}
