import {rawTimeZones} from '@vvo/tzdb';

import {countrySchema, type CountryCode} from '@domain';

/** Returns undefined for a zone without a country, such as UTC. */
export function getTimezoneCountry(timezone: string): CountryCode | undefined {
  const zone =
    rawTimeZones.find(({name}) => name === timezone) ??
    rawTimeZones.find(({group}) => group.includes(timezone));
  return countrySchema.safeParse(zone?.countryCode).data;
}
