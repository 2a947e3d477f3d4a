import {DAY_MS, type EpochMs} from '@domain';
import {getWallClock, parseWallClock} from '@shared/utils';

/** Returns tomorrow's wall clock at time ("HH:mm"). It adds the day in UTC, where it has 24 hours. */
export function getTomorrowTime(time: string, timezone: string, now: EpochMs): string {
  const today = getWallClock(now, timezone, 'date');
  return getWallClock(parseWallClock(`${today}T${time}`, 'utc') + DAY_MS, 'utc', 'datetime');
}
