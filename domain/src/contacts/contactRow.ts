import {compact, union, uniq} from 'es-toolkit';
import {z} from 'zod';

import {emailSchema, MAX_NAME_LENGTH, timezoneSchema} from '../common';
import type {Contact} from './contact';
import {contactFieldsSchema, MAX_TAG_COUNT, MAX_TAG_LENGTH} from './contactFields';

export const contactRowSchema = contactFieldsSchema.extend({
  optOutSms: z.boolean(),
  doNotCall: z.boolean(),
});

/** One contact from a file or a CRM, with valid values. */
export type ContactRow = z.infer<typeof contactRowSchema> & Partial<Pick<Contact, 'crmRef'>>;

/** phone is in E.164 form. The other values are unvalidated. */
export type RawContactRow = Partial<ContactRow> & Pick<ContactRow, 'phone'>;

/** Collapses whitespace and truncates, without splitting a surrogate pair. */
function sanitizeText(text: string | null | undefined, maxLength: number): string {
  const singleLine = (text ?? '').normalize().replace(/\s+/g, ' ').trim();
  return singleLine
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

export function sanitizeTag(text: string): string {
  return sanitizeText(text.toLowerCase(), MAX_TAG_LENGTH);
}

/** Truncates long text, and drops an invalid email address or time zone. */
export function sanitizeContactRow(row: RawContactRow): ContactRow {
  return {
    firstName: sanitizeText(row.firstName, MAX_NAME_LENGTH),
    lastName: sanitizeText(row.lastName, MAX_NAME_LENGTH),
    phone: row.phone,
    email: (row.email && emailSchema.safeParse(row.email).data) || null,
    company: sanitizeText(row.company, MAX_NAME_LENGTH) || null,
    timezone: (row.timezone && timezoneSchema.safeParse(row.timezone).data) || null,
    tags: uniq(compact((row.tags ?? []).map(sanitizeTag))).slice(0, MAX_TAG_COUNT),
    optOutSms: row.optOutSms ?? false,
    doNotCall: row.doNotCall ?? false,
    ...(row.crmRef && {crmRef: row.crmRef}),
  };
}

/** Non-empty values of preferred replace those of base. Tags and restrictions only accumulate. */
export function mergeContactRows(base: ContactRow, preferred: ContactRow): ContactRow {
  // A contact that exists in two CRMs stays linked to the first, instead of changing at each sync.
  const isLinkedElsewhere = base.crmRef && base.crmRef.system !== preferred.crmRef?.system;
  const crmRef = isLinkedElsewhere ? base.crmRef : preferred.crmRef;
  return {
    firstName: preferred.firstName || base.firstName,
    lastName: preferred.lastName || base.lastName,
    phone: base.phone,
    email: preferred.email ?? base.email,
    company: preferred.company ?? base.company,
    timezone: preferred.timezone ?? base.timezone,
    tags: union(base.tags, preferred.tags),
    optOutSms: base.optOutSms || preferred.optOutSms,
    doNotCall: base.doNotCall || preferred.doNotCall,
    ...(crmRef && {crmRef}),
  };
}

/** Adds row to rowsByPhone. Among rows that share a number, the first non-empty value is kept. */
export function addContactRow(rowsByPhone: Map<string, ContactRow>, row: ContactRow): void {
  const earlierRow = rowsByPhone.get(row.phone);
  rowsByPhone.set(row.phone, earlierRow ? mergeContactRows(row, earlierRow) : row);
}
