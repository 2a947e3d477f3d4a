import type {EpochMs} from '../common';
import type {CrmValues} from './crmSystemInfo';
import type {CrmSystem} from './crmSystems';

export interface OAuthToken {
  accessToken: string;
  refreshToken: string | null;
  /** Null if the vendor states no lifetime. */
  expiresAt: EpochMs | null;
}

/** Stored under the system. */
export interface IntegrationCredentials {
  connectionId: string;
  values: CrmValues;
  /** Values that the connector read from the vendor at connect time, such as a portal id. */
  account: Record<string, string>;
  token: OAuthToken | null;
  /** Vendors rotate refresh tokens, so only the holder of this lease may use one. */
  refreshLeaseUntil: EpochMs | null;
}

/** An OAuth sign-in in progress, stored under the system. */
export interface IntegrationAuthorization {
  values: CrmValues;
  userId: string;
  state: string;
  codeVerifier: string;
  expiresAt: EpochMs;
}

export interface CrmCallLogDelivery {
  /** contactId and entryId are valid only for this connection's account. */
  connectionId: string;
  contactId: string;
  /** Null from just before the create request until its outcome is known. */
  entryId: string | null;
  /** The CrmCallLog revision that the entry reflects. */
  revision: number;
}

/** The outbox entry that logs one call in each CRM, stored under the call's id. */
export interface CrmCallLog {
  /** Incremented when the call finishes and by each late wrap-up. */
  revision: number;
  /** Null once every CRM has this revision. */
  dueAt: EpochMs | null;
  leaseUntil?: EpochMs | null;
  deliveries?: Partial<Record<CrmSystem, CrmCallLogDelivery>>;
}
