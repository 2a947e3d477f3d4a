import type {EpochMs} from '../common';
import {formatPhone, type CountryCode} from '../phone';

/** Readable by every member, so it holds no note. */
export interface LastCallSummary {
  callId: string;
  at: EpochMs;
  agentId: string;
  agentName: string;
  queueName: string | null;
  durationSeconds: number;
  disposition: string | null;
}

/** A workspace has at most one contact per phone. */
export interface Contact {
  id: string;
  workspaceId: string;
  firstName: string;
  lastName: string;
  phone: string;
  country: CountryCode | null;
  email: string | null;
  company: string | null;
  tags: string[];
  timezone: string | null;
  crmRef: {system: string; externalId: string} | null;
  /** optOutSms and doNotCall mirror the number's PhoneConsent, which is authoritative. */
  optOutSms: boolean;
  doNotCall: boolean;
  lastCall: LastCallSummary | null;
  /** The last connected call or one-to-one message. */
  lastContactedAt: EpochMs | null;
  createdAt: EpochMs;
  /** sortName and searchPrefixes come from deriveContactFields. */
  sortName: string;
  searchPrefixes: string[];
}

/** Stored under the E.164 number. Its creation fails if another contact has that number. */
export interface ContactPhone {
  contactId: string;
}

export interface ContactTag {
  id: string;
  name: string;
  contactCount: number;
}

/** A tag may contain "/" or equal "..", which a document id may not. */
export function getContactTagId(tag: string): string {
  return `tag-${encodeURIComponent(tag)}`;
}

/** Returns null for a contact without a name. */
export function getContactName(contact: Pick<Contact, 'firstName' | 'lastName'>): string | null {
  return `${contact.firstName} ${contact.lastName}`.trim() || null;
}

/** Returns the contact's name, else their formatted number. */
export function getContactLabel(
  contact: Pick<Contact, 'firstName' | 'lastName' | 'phone'>,
): string {
  return getContactName(contact) ?? formatPhone(contact.phone);
}
