import {formatPhone, getContactName, type Contact} from '@domain';
import {joinDetails} from '@shared/utils';

/** The line under getContactLabel, which already shows the number of a contact without a name. */
export function formatContactDetails(
  contact: Pick<Contact, 'firstName' | 'lastName' | 'phone' | 'company'>,
): string {
  return joinDetails(getContactName(contact) && formatPhone(contact.phone), contact.company);
}
