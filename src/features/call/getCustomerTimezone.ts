import {rawTimeZones} from '@vvo/tzdb';

import {getPhoneCountry, type Contact} from '@domain';

/** Returns the contact's time zone, else the only one in the number's country, else null. */
export function getCustomerTimezone(
  phone: string | null,
  contact: Pick<Contact, 'timezone'> | null | undefined,
): string | null {
  const country = phone && getPhoneCountry(phone);
  const [zone, otherZone] = rawTimeZones.filter(({countryCode}) => countryCode === country);
  return contact?.timezone ?? (zone && !otherZone ? zone.name : null);
}
