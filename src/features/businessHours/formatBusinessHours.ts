import {isEqual} from 'es-toolkit';

import {
  ALWAYS_OPEN_HOURS,
  groupWeekdayRanges,
  MINUTES_PER_DAY,
  type BusinessHours,
  type DailyInterval,
  type TargetDirectory,
  type WeekdayRange,
  type WeeklyInterval,
} from '@domain';
import {describeTarget, formatFallbackTarget} from '@features/routeTargets';
import {i18n} from '@shared/i18n';
import {formatMinuteOfDay, formatWeekday, joinDetails} from '@shared/utils';

export const FULL_DAY_INTERVAL: DailyInterval = {startMinute: 0, endMinute: MINUTES_PER_DAY};

export function isAlwaysOpen(schedule: WeeklyInterval[]): boolean {
  return isEqual(schedule, ALWAYS_OPEN_HOURS.intervals);
}

export function formatInterval(interval: DailyInterval): string {
  if (isEqual(interval, FULL_DAY_INTERVAL)) {
    return i18n.t('businessHours.allDay');
  }
  return i18n.t('businessHours.range', {
    start: formatMinuteOfDay(interval.startMinute),
    end: formatMinuteOfDay(interval.endMinute),
  });
}

function formatWeekdayRange({firstWeekday, lastWeekday, intervals}: WeekdayRange): string {
  const [start, end] = [formatWeekday(firstWeekday), formatWeekday(lastWeekday)];
  const days = start === end ? start : i18n.t('businessHours.range', {start, end});
  return `${days}\u00A0${intervals.map(formatInterval).join(', ')}`;
}

/** "Mon–Fri 08:00–18:00 · then voicemail" */
export function formatBusinessHours(
  hours: BusinessHours | null,
  directory: TargetDirectory,
): string {
  if (hours?.isClosedNow) {
    return i18n.t('businessHours.closedUntilReopened');
  }
  if (!hours || isAlwaysOpen(hours.intervals)) {
    return i18n.t('businessHours.alwaysOpen');
  }
  const ranges = groupWeekdayRanges(hours.intervals).map(formatWeekdayRange);
  const closedDescription = describeTarget(hours.closedTarget, directory);
  return ranges.length > 0
    ? joinDetails(...ranges, formatFallbackTarget(hours.closedTarget, closedDescription))
    : i18n.t('businessHours.alwaysClosed');
}
