import {rawTimeZones} from '@vvo/tzdb';
import {deburr, sortBy} from 'es-toolkit';
import {getCountries} from 'libphonenumber-js/max';

import type {CountryCode} from '@domain';

import {i18n} from '../i18n';

/** The distance from "A" to the regional indicator symbol for A. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1a5;

// Hermes has no Intl.DisplayNames.
const COUNTRY_NAMES: Record<string, string> = {
  ...Object.fromEntries(rawTimeZones.map(zone => [zone.countryCode, zone.countryName])),
  ...i18n.t('formats.countries', {returnObjects: true}),
};

export function getCountryName(country: CountryCode): string {
  return COUNTRY_NAMES[country] ?? country;
}

export function getCountryFlag(country: CountryCode): string {
  return String.fromCodePoint(
    ...[...country].map(letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

/** Returns every country that has a calling code, ordered by name. */
export function listCountries(): CountryCode[] {
  const countries = getCountries().map(code => ({code, name: deburr(getCountryName(code))}));
  return sortBy(countries, ['name']).map(({code}) => code);
}

/** "America/New_York" is "New York". */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** "Europe/London" is "London time". */
export function formatTimezone(timezone: string): string {
  return i18n.t('formats.timezone', {city: getTimezoneCity(timezone)});
}

/** Returns the device's IANA time zone name. */
export function getDeviceTimezone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
