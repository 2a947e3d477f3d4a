import type {EpochMs} from '../common';
import type {CrmValues} from './crmSystemInfo';
import type {CrmSystem} from './crmSystems';

export type CrmFailureCode =
  | 'crmAuthFailed'
  | 'crmPermissionDenied'
  | 'crmRateLimited'
  | 'crmTimeout'
  | 'crmUnreachable'
  | 'crmAddressBlocked'
  | 'crmRedirected'
  | 'crmUnexpectedResponse';

export type CrmOperation = 'lookup' | 'activity' | 'contactSync' | 'callLog';

export interface IntegrationError {
  code: CrmFailureCode;
  operation: CrmOperation;
  occurredAt: EpochMs;
  /** No automatic request is sent before this instant. */
  retryAt: EpochMs;
}

export interface ContactSyncCounts {
  contactCount: number;
  /** CRM contacts without a valid phone number. */
  skippedCount: number;
}

export interface ContactSyncProgress extends ContactSyncCounts {
  /** The vendor's paging cursor. Null for the first page. */
  cursor: string | null;
}

/** Stored under its system, so a workspace connects one account per system. Holds no credential. */
export interface Integration {
  id: CrmSystem;
  system: CrmSystem;
  state: 'connected' | 'error' | 'disconnected';
  error: IntegrationError | null;
  /** Changes on every connect and disconnect, which invalidates work that is still in flight. */
  connectionId: string;
  connectedAt: EpochMs;
  /** The values of CRM_LOCATION_FIELDS. */
  location: CrmValues;
  syncsContacts: boolean;
  logsCalls: boolean;
  /** Non-null while a contact sync is in progress. */
  syncProgress: ContactSyncProgress | null;
  /** When the next page is due. Null while contact sync is off. */
  nextSyncAt: EpochMs | null;
  lastSyncAt: EpochMs | null;
  lastSyncCounts: ContactSyncCounts | null;
}

export function isIntegrationActive({state}: Integration): boolean {
  return state !== 'disconnected';
}
