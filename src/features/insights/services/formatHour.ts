import {i18n} from '@shared/i18n';
import {formatMinuteOfDay} from '@shared/utils';

/** "09:00" */
export function formatHour(hour: number): string {
  return formatMinuteOfDay(hour * 60);
}

/** "09:00–10:00" */
export function formatHourSpan(hour: number): string {
  return i18n.t('insights.span', {start: formatHour(hour), end: formatHour(hour + 1)});
}
