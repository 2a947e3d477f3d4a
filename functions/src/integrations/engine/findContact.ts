import {compact} from 'es-toolkit';

import type {CountryCode, CrmValues} from '@domain';

import type {ConnectorDefinition, CrmContact} from './Connector';
import type {CrmApi} from './CrmApi';
import {buildPhoneQuery, isSamePhone} from './phoneQuery';

/** A connector bound to one account for one operation. */
export interface CrmSession {
  connector: ConnectorDefinition<CrmValues>;
  api: CrmApi;
  values: CrmValues;
}

/** CRM searches are fuzzy, so a result counts only if one of its numbers equals phone. */
export async function findContact(
  {connector, api, values}: CrmSession,
  phone: string,
  defaultCountry: CountryCode,
): Promise<CrmContact | undefined> {
  const contacts = await connector.findContacts(api, buildPhoneQuery(phone), values);
  return contacts.find(({phones}) =>
    compact(phones).some(storedPhone => isSamePhone(storedPhone, phone, defaultCountry)),
  );
}

export function getCrmContactName({name, firstName, lastName}: CrmContact): string | null {
  return name?.trim() || compact([firstName, lastName]).join(' ').trim() || null;
}
