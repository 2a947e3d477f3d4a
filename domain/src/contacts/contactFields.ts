import {uniq} from 'es-toolkit';
import {z} from 'zod';

import {emailSchema, MAX_NAME_LENGTH, timezoneSchema, type EpochMs} from '../common';
import {e164Schema} from '../phone';
import type {Contact} from './contact';
import {deriveContactFields} from './contactSearch';

export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 50;

const shortTextSchema = z.string().trim().max(MAX_NAME_LENGTH);

/** Tags are stored in lower case, so that "VIP" and "vip" select the same contacts. */
export const contactTagSchema = z.string().trim().toLowerCase().min(1).max(MAX_TAG_LENGTH);

/** The fields that a member edits. */
export const contactFieldsSchema = z.object({
  firstName: shortTextSchema,
  lastName: shortTextSchema,
  phone: e164Schema,
  email: emailSchema.nullable(),
  company: shortTextSchema.min(1).nullable(),
  timezone: timezoneSchema.nullable(),
  tags: z.array(contactTagSchema).max(MAX_TAG_COUNT).overwrite(uniq),
});
export type ContactFields = z.infer<typeof contactFieldsSchema>;

export function buildBlankContact(identity: {
  id: string;
  workspaceId: string;
  phone: string;
  createdAt: EpochMs;
}): Contact {
  return {
    ...identity,
    firstName: '',
    lastName: '',
    email: null,
    company: null,
    timezone: null,
    tags: [],
    crmRef: null,
    optOutSms: false,
    doNotCall: false,
    lastCall: null,
    lastContactedAt: null,
    country: null,
    sortName: '',
    searchPrefixes: [],
  };
}

/** Returns contact with changes applied and its derived fields recomputed. */
export function applyContactChanges(contact: Contact, changes: Partial<Contact>): Contact {
  const changedContact = {...contact, ...changes};
  return {...changedContact, ...deriveContactFields(changedContact)};
}
