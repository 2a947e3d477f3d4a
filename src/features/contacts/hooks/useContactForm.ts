import {isEqual, pickBy} from 'es-toolkit';
import {useState} from 'react';
import {z} from 'zod';

import {useDatabase, useSendCommand} from '@core/data';
import {useWorkspaceSettings} from '@core/workspace';
import {
  contactFieldsSchema,
  formatPhone,
  normalizePhone,
  type Contact,
  type ContactFields,
  type CountryCode,
} from '@domain';
import {useSchemaForm} from '@shared/forms';

const optionalTextSchema = z.string().transform(text => text.trim() || null);

function buildFormSchema(defaultCountry: CountryCode) {
  const {phone, email, company} = contactFieldsSchema.shape;
  return contactFieldsSchema.extend({
    phone: z
      .string()
      .transform(text => normalizePhone(text, defaultCountry) ?? text)
      .pipe(phone),
    email: optionalTextSchema.pipe(email),
    company: optionalTextSchema.pipe(company),
  });
}

interface ContactFormOptions {
  /** Null creates a contact. */
  contact: Contact | null;
  initialPhone?: string;
  onSaved: () => void;
}

export function useContactForm({contact, initialPhone, onSaved}: ContactFormOptions) {
  const database = useDatabase();
  const sendCommand = useSendCommand();
  const {defaultCountry} = useWorkspaceSettings();
  // contact is live, whereas changes are relative to the values that the form opened with.
  const [initialContact] = useState(contact);
  const [contactId] = useState(() => contact?.id ?? database.createDocumentId());

  async function saveContact(fields: ContactFields) {
    if (initialContact) {
      const changes = pickBy(fields, (value, name) => !isEqual(value, initialContact[name]));
      await sendCommand('updateContact', {contactId, changes});
    } else {
      await sendCommand('createContact', {contactId, fields});
    }
    onSaved();
  }

  const form = useSchemaForm({
    schema: buildFormSchema(defaultCountry),
    defaultValues: {
      firstName: contact?.firstName ?? '',
      lastName: contact?.lastName ?? '',
      phone: formatPhone(contact?.phone ?? initialPhone ?? ''),
      email: contact?.email ?? '',
      company: contact?.company ?? '',
      timezone: contact?.timezone ?? null,
      tags: contact?.tags ?? [],
    },
    onSubmit: saveContact,
  });
  return {...form, contactId};
}

export type ContactFormState = ReturnType<typeof useContactForm>;
