import {SECOND_MS, type EpochMs} from '../common';
import type {CrmSystem} from './crmSystems';

export const CRM_LOOKUP_TIMEOUT_MS = 8 * SECOND_MS;

export interface CrmDeal {
  title: string;
  stage: string | null;
  /** In major units, as CRMs report it. */
  amount: number | null;
  currency: string | null;
  /** yyyy-MM-dd. */
  closeDate: string | null;
}

export interface CrmTicket {
  subject: string;
  status: string;
  updatedAt: EpochMs;
}

export interface CrmNote {
  text: string;
  authorName: string | null;
  createdAt: EpochMs;
}

/** Each list is ordered from the newest entry. */
export interface CrmActivity {
  deals: CrmDeal[];
  tickets: CrmTicket[];
  notes: CrmNote[];
}

export interface CrmRecord extends CrmActivity {
  externalId: string;
  name: string | null;
  company: string | null;
  email: string | null;
  /** The record's page in the CRM. */
  url: string | null;
  /** True if the contact was found but its deals, tickets and notes failed to load. */
  isActivityMissing: boolean;
}

/** One system's latest result for one phone number. The CRM card listens to these. */
export interface CrmLookup {
  id: string;
  system: CrmSystem;
  connectionId: string;
  phone: string;
  state: 'pending' | 'found' | 'notFound' | 'unavailable';
  /** While pending, the previous result. */
  record: CrmRecord | null;
  startedAt: EpochMs;
}
