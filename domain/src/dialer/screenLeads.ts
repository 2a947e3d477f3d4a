import {memoize} from 'es-toolkit';

import type {EpochMs} from '../common';
import {MAX_LEAD_LIST_SIZE} from './dialer.config';
import {
  excludeLead,
  formatTimezoneKey,
  hasAttemptsLeft,
  parseTimezoneKey,
  releaseLead,
  type DialerLead,
} from './dialerLead';
import {CALLING_WINDOW, getNextWindowTime} from '../compliance/dailyWindow';
import {getDestinationBlock} from '../compliance/destinations';
import {getContactName, type Contact} from '../contacts/contact';
import type {CountryCode} from '../phone';

export const LEAD_CONTACT_FIELDS = [
  'id',
  'firstName',
  'lastName',
  'phone',
  'timezone',
  'doNotCall',
  'tags',
  'country',
  'company',
  'lastCall',
] as const;

export interface LeadContact extends Pick<Contact, (typeof LEAD_CONTACT_FIELDS)[number]> {
  /** The contact's time zone, else those of their number, else the workspace's. */
  timezones: string[];
}

export interface ScreeningRules {
  maxAttempts: number;
  blockedCountries: CountryCode[];
  now: EpochMs;
}

function getCopiedFields(contact: LeadContact) {
  const {phone, timezones} = contact;
  return {name: getContactName(contact), phone, timezoneKey: formatTimezoneKey(timezones)};
}

export function createLeads(
  sessionId: string,
  contacts: LeadContact[],
  now: EpochMs,
): DialerLead[] {
  return contacts.map((contact, index) => ({
    id: `${sessionId}:${String(index).padStart(String(MAX_LEAD_LIST_SIZE).length, '0')}`,
    sessionId,
    contactId: contact.id,
    ...getCopiedFields(contact),
    state: 'pending',
    exclusion: null,
    nextAttemptAt: now,
    attempts: [],
    reservedAt: null,
    agentId: null,
    prediction: null,
  }));
}

/** Updates each pending lead from its contact, and closes those that must not be dialed. */
export function screenLeads(
  leads: DialerLead[],
  contacts: LeadContact[],
  {maxAttempts, blockedCountries, now}: ScreeningRules,
): DialerLead[] {
  const contactsById = new Map(contacts.map(contact => [contact.id, contact]));
  const hasCallingHours = memoize(
    (timezoneKey: string) =>
      getNextWindowTime(CALLING_WINDOW, parseTimezoneKey(timezoneKey), now) !== null,
  );

  return leads.map(storedLead => {
    const contact = contactsById.get(storedLead.contactId);
    if (!contact) {
      return excludeLead(storedLead, 'contactDeleted');
    }
    const lead = {...storedLead, ...getCopiedFields(contact)};
    if (contact.doNotCall) {
      return excludeLead(lead, 'doNotCall');
    }
    if (getDestinationBlock(lead.phone, blockedCountries)) {
      return excludeLead(lead, 'blockedDestination');
    }
    if (!hasCallingHours(lead.timezoneKey)) {
      return excludeLead(lead, 'noCallingHours');
    }
    return hasAttemptsLeft(lead, maxAttempts) ? lead : releaseLead(lead, 'unreached');
  });
}
