import {Duration} from 'luxon';

import {i18n} from '../i18n';
import {isFiniteNumber, NO_DATA, type OptionalNumber} from './numbers';

const DURATION_UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

function createDuration(seconds: number): Duration {
  return Duration.fromObject({seconds: Math.max(0, Math.round(seconds))}, {locale: i18n.language});
}

/** Formats timer text: "4:12", or "1:04:12" from one hour. */
export function formatDuration(seconds: OptionalNumber): string {
  if (!isFiniteNumber(seconds)) {
    return NO_DATA;
  }
  const duration = createDuration(seconds);
  return duration.toFormat(duration.as('hours') >= 1 ? 'h:mm:ss' : 'm:ss');
}

/** Formats the largest maxUnitCount units, omitting zeros: "20 s", "1 h 5 min", "2 days". */
export function formatDurationUnits(seconds: OptionalNumber, maxUnitCount = 2): string {
  if (!isFiniteNumber(seconds)) {
    return NO_DATA;
  }
  const duration = createDuration(seconds).shiftTo(...DURATION_UNITS);
  const startIndex = DURATION_UNITS.findIndex(unit => duration[unit] > 0);
  if (startIndex === -1) {
    return i18n.t('formats.seconds', {count: 0});
  }
  return DURATION_UNITS.slice(startIndex, startIndex + maxUnitCount)
    .filter(unit => duration[unit] > 0)
    .map(unit => i18n.t(`formats.${unit}`, {count: duration[unit]}))
    .join(' ');
}
