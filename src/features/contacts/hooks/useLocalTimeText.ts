import {useTranslation} from 'react-i18next';

import {useCommandQuery} from '@core/data';
import type {Contact} from '@domain';
import {getCustomerTimezone} from '@features/call';
import {useNow} from '@shared/hooks';
import {formatTimeOfDay, getTimezoneCity} from '@shared/utils';

/** Returns "10:41 in Berlin", or null while the time zone is unknown or ambiguous. */
export function useLocalTimeText(phone: string | null, contact: Contact | null): string | null {
  const {t} = useTranslation();
  const now = useNow();
  const knownTimezone = getCustomerTimezone(phone, contact);
  // Only the server has the time zones of area codes.
  const lookup = useCommandQuery('getPhoneTimezone', phone && !knownTimezone ? {phone} : null);
  const timezone = knownTimezone ?? lookup.data?.timezone;
  if (!phone || !timezone) {
    return null;
  }
  return t('contacts.detail.localTime', {
    time: formatTimeOfDay(now, timezone),
    city: getTimezoneCity(timezone),
  });
}
