import {z} from 'zod';

import {defineCommand} from '../api/defineCommand';
import {idSchema} from '../common';
import {e164Schema} from '../phone';
import type {Contact, ContactPhone, ContactTag} from './contact';
import {contactFieldsSchema} from './contactFields';
import {IMPORT_CHUNK_ROW_COUNT} from './contactImport.config';
import {CONTACT_RESTRICTIONS, type RestrictionLock} from './contactRestrictions';
import {contactRowSchema} from './contactRow';
import type {UpsertCounts} from './upsertCounts';

export const contactCommands = {
  /** The app generates contactId, so a repeated request creates nothing. */
  createContact: defineCommand({
    access: 'agent',
    input: z.object({contactId: idSchema, fields: contactFieldsSchema}),
  }),
  /** changes holds only the edited fields, so a concurrent change to another field is kept. */
  updateContact: defineCommand({
    access: 'agent',
    input: z.object({contactId: idSchema, changes: contactFieldsSchema.partial()}),
  }),
  deleteContact: defineCommand({access: 'supervisor', input: z.object({contactId: idSchema})}),
  setPhoneRestriction: defineCommand({
    access: 'agent',
    input: z.object({
      phone: e164Schema,
      restriction: z.enum(CONTACT_RESTRICTIONS),
      isEnabled: z.boolean(),
    }),
  }),
  /** timezone is null unless the number belongs to exactly one time zone. */
  getPhoneTimezone: defineCommand({
    access: 'agent',
    input: z.object({phone: e164Schema}),
    output: z.custom<{timezone: string | null}>(),
  }),
  importContacts: defineCommand({
    access: 'admin',
    workload: 'bulk',
    input: z.object({rows: z.array(contactRowSchema).min(1).max(IMPORT_CHUNK_ROW_COUNT)}),
    output: z.custom<UpsertCounts>(),
  }),
};

export type ContactErrorCode =
  | RestrictionLock
  | 'contactPhoneInUse'
  | 'csvTooLarge'
  | 'csvTooManyRows'
  | 'csvNotUtf8'
  | 'csvEmpty'
  | 'csvUnclosedQuote'
  | 'csvNoPhoneColumn';

export interface ContactCollections {
  contacts: Contact;
  contactPhones: ContactPhone;
  contactTags: ContactTag;
}
