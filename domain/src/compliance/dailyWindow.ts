import {DateTime} from 'luxon';

import type {EpochMs} from '../common';
import type {DailyWindow} from '../workspace/workspace';

export const CALLING_WINDOW: DailyWindow = {startMinute: 8 * 60, endMinute: 21 * 60};

/** True if the instant is inside the window in every one of the time zones. */
export function isWithinDailyWindow(
  window: DailyWindow,
  timezones: string[],
  at: EpochMs,
): boolean {
  return timezones.every(zone => {
    const {hour, minute} = DateTime.fromMillis(at, {zone});
    const localMinute = hour * 60 + minute;
    return localMinute >= window.startMinute && localMinute < window.endMinute;
  });
}

/**
 * Returns the first instant, at or after from, that is inside the window in every time zone.
 * Returns null if the time zones' windows do not overlap.
 */
export function getNextWindowTime(
  window: DailyWindow,
  timezones: string[],
  from: EpochMs,
): EpochMs | null {
  const startTime = {hour: Math.floor(window.startMinute / 60), minute: window.startMinute % 60};
  const windowStarts = timezones.flatMap(zone =>
    [0, 1].map(days =>
      DateTime.fromMillis(from, {zone}).plus({days}).set(startTime).startOf('minute').toMillis(),
    ),
  );
  const candidates = [from, ...windowStarts].filter(
    at => at >= from && isWithinDailyWindow(window, timezones, at),
  );
  return candidates.length > 0 ? Math.min(...candidates) : null;
}
