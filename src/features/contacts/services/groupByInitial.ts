import {groupBy} from 'es-toolkit';

import {getContactName, type Contact} from '@domain';
import {i18n} from '@shared/i18n';

function getSectionTitle(contact: Contact): string {
  if (getContactName(contact) === null) {
    return i18n.t('contacts.unnamed');
  }
  return contact.sortName.match(/^\p{L}/u)?.[0].toUpperCase() ?? '#';
}

/** contacts must be ordered by sortName. */
export function groupByInitial(contacts: Contact[]): {title: string; items: Contact[]}[] {
  return Object.entries(groupBy(contacts, getSectionTitle)).map(([title, items]) => ({
    title,
    items,
  }));
}
