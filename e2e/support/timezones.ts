import {HOUR_MS, isWithinCallingHours} from '@domain';

const TIMEZONES = ['Europe/Rome', 'America/New_York', 'Pacific/Honolulu', 'Asia/Tokyo'];

/** Returns a time zone that stays inside, or outside, calling hours for the next hour. */
export function findTimezone({isCallable}: {isCallable: boolean}): string {
  const instants = [Date.now(), Date.now() + HOUR_MS];
  return TIMEZONES.find(zone =>
    instants.every(at => isWithinCallingHours(zone, at) === isCallable),
  )!;
}

/** Returns a time zone in which it is between 12:00 and 13:00, so that no test crosses midnight. */
export function getNoonTimezone(): string {
  // The sign of an Etc zone is the opposite of its UTC offset.
  const hourOffset = new Date().getUTCHours() - 12;
  return `Etc/GMT${hourOffset < 0 ? '' : '+'}${hourOffset}`;
}
