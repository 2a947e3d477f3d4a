import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/max';
import {z} from 'zod';

export type {CountryCode};

export const e164Schema = z.string().refine(text => normalizePhone(text) === text, 'invalidPhone');

export const countrySchema = z.custom<CountryCode>(
  value => typeof value === 'string' && isSupportedCountry(value),
  'invalidCountry',
);

/**
 * Returns text in E.164 form, or null if it is not a valid number. Accepts the international form
 * with a "+" or "00" prefix, and the national form of defaultCountry.
 */
export function normalizePhone(text: string, defaultCountry?: CountryCode): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  if (phoneNumber?.isValid()) {
    return phoneNumber.number;
  }
  const trimmedText = text.trim();
  return trimmedText.startsWith('00') ? normalizePhone(`+${trimmedText.slice(2)}`) : null;
}

export function getPhoneCountry(e164: string): CountryCode | null {
  return parsePhoneNumberFromString(e164)?.country ?? null;
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
