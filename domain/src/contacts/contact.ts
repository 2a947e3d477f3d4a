import type {EpochMs} from '../common';
import type {CountryCode} from '../phone';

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
  /** The last connected call or one-to-one text. */
  lastContactedAt: EpochMs | null;
  createdAt: EpochMs;
}

/** Returns null for a contact without a name. */
export function getContactName(contact: Pick<Contact, 'firstName' | 'lastName'>): string | null {
  return `${contact.firstName} ${contact.lastName}`.trim() || null;
}
