import {DateTime, IANAZone} from 'luxon';
import {z} from 'zod';

/** Milliseconds since the Unix epoch. Documents and commands store instants in this form. */
export type EpochMs = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

export const epochMsSchema = z.int().nonnegative();

export function isValidTimezone(timezone: string): boolean {
  return IANAZone.create(timezone).isValid;
}

export const timezoneSchema = z.string().max(64).refine(isValidTimezone, 'invalidTimezone');

/** Returns the calendar date (yyyy-MM-dd) of the instant in timezone. */
export function getLocalDate(at: EpochMs, timezone: string): string {
  const localDate = DateTime.fromMillis(at, {zone: timezone}).toISODate();
  if (localDate === null) {
    throw new RangeError(`at=${at} has no calendar date in timezone=${timezone}`);
  }
  return localDate;
}
