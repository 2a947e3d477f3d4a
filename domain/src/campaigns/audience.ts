import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {z} from 'zod';

import {DAY_MS, idSchema, MAX_NAME_LENGTH, type EpochMs} from '../common';
import {MAX_AUDIENCE_TAG_COUNT} from './campaigns.config';
import type {PhoneConsent} from '../compliance/consent';
import {getDestinationBlock} from '../compliance/destinations';
import type {Contact} from '../contacts/contact';
import {countrySchema, type CountryCode} from '../phone';

/** A contact must meet every criterion that is set, and any one value of a list. */
export const audienceFilterSchema = z.object({
  tags: z.array(z.string().min(1).max(MAX_NAME_LENGTH)).max(MAX_AUDIENCE_TAG_COUNT),
  leadListId: idSchema.nullable(),
  countries: z.array(countrySchema).max(250),
  /** Dispositions of the contact's last call. */
  dispositionIds: z.array(idSchema).max(250),
  /** "notWithin" includes contacts who were never contacted. */
  lastContacted: z
    .object({comparison: z.enum(['within', 'notWithin']), dayCount: z.int().min(1).max(366)})
    .nullable(),
});
export type AudienceFilter = z.infer<typeof audienceFilterSchema>;

export const EMPTY_AUDIENCE_FILTER: AudienceFilter = {
  tags: [],
  leadListId: null,
  countries: [],
  dispositionIds: [],
  lastContacted: null,
};

/** In order of precedence. "overLimit" applies to recipients past the campaign's size limit. */
export const EXCLUSION_REASONS = ['optedOut', 'landline', 'blocked', 'overLimit'] as const;
export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];
export type ExclusionCounts = Record<ExclusionReason, number>;

export const NO_EXCLUSIONS: ExclusionCounts = {optedOut: 0, landline: 0, blocked: 0, overLimit: 0};

/** The fields that audiences need. The others, such as search prefixes, are left unread. */
export const AUDIENCE_CONTACT_FIELDS = [
  'id',
  'phone',
  'firstName',
  'lastName',
  'company',
  'country',
  'timezone',
  'tags',
  'lastCall',
  'lastContactedAt',
] as const;
export type AudienceContact = Pick<Contact, (typeof AUDIENCE_CONTACT_FIELDS)[number]>;

function matchesAny<Value>(allowedValues: Value[], values: (Value | null | undefined)[]): boolean {
  return allowedValues.length === 0 || allowedValues.some(value => values.includes(value));
}

function matchesLastContacted(
  {lastContactedAt}: AudienceContact,
  criterion: AudienceFilter['lastContacted'],
  at: EpochMs,
): boolean {
  if (!criterion) {
    return true;
  }
  const isWithin = lastContactedAt !== null && at - lastContactedAt <= criterion.dayCount * DAY_MS;
  return isWithin === (criterion.comparison === 'within');
}

/** Does not check leadListId: the caller loads only the contacts of that list. */
export function matchesAudienceFilter(
  contact: AudienceContact,
  filter: AudienceFilter,
  at: EpochMs,
): boolean {
  return (
    matchesAny(filter.tags, contact.tags) &&
    matchesAny(filter.countries, [contact.country]) &&
    matchesAny(filter.dispositionIds, [contact.lastCall?.disposition]) &&
    matchesLastContacted(contact, filter.lastContacted, at)
  );
}

export function getExclusionReason(
  phone: string,
  consent: PhoneConsent,
  blockedCountries: CountryCode[],
): ExclusionReason | null {
  if (consent.optOutSms || consent.isCampaignSuspended) {
    return 'optedOut';
  }
  if (parsePhoneNumberFromString(phone)?.getType() === 'FIXED_LINE') {
    return 'landline';
  }
  return getDestinationBlock(phone, blockedCountries) ? 'blocked' : null;
}
