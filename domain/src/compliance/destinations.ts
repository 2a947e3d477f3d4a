import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

import type {CountryCode} from '../phone';

const DESTINATION_BLOCKS = [
  'invalidPhone',
  'premiumNumber',
  'satelliteNumber',
  'countryBlocked',
] as const;
export type DestinationBlock = (typeof DESTINATION_BLOCKS)[number];

/** Inmarsat, Global Mobile Satellite System and International Networks. */
const SATELLITE_PREFIXES = ['+870', '+881', '+882', '+883'];

/** Returns why calls and messages to e164 are refused, or null if they are allowed. */
export function getDestinationBlock(
  e164: string,
  blockedCountries: CountryCode[],
): DestinationBlock | null {
  if (SATELLITE_PREFIXES.some(prefix => e164.startsWith(prefix))) {
    return 'satelliteNumber';
  }
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber?.isValid()) {
    return 'invalidPhone';
  }
  if (phoneNumber.getType() === 'PREMIUM_RATE') {
    return 'premiumNumber';
  }
  const {country} = phoneNumber;
  return country && blockedCountries.includes(country) ? 'countryBlocked' : null;
}

export function isDestinationBlock(code: string): code is DestinationBlock {
  return DESTINATION_BLOCKS.some(block => block === code);
}
