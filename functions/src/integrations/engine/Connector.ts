import type {CallDirection, CRM_SYSTEMS, CrmActivity, CrmSystem, EpochMs} from '@domain';

import type {CrmApi} from './CrmApi';
import type {PhoneQuery} from './phoneQuery';

/** The number of deals, tickets and notes that a card holds, each. */
export const ACTIVITY_LIMIT = 3;

export interface OAuthConfig {
  clientId: string;
  clientSecret: string;
  tokenUrl: string;
  /** Present for the authorization code grant and absent for the client credentials grant. */
  authorizationUrl?: string;
  scope?: string;
  /** Token requests default to a form body that includes the client's id and secret. */
  tokenRequestStyle?: 'jsonBody' | 'basicHeader';
  /** Authenticates API requests. Defaults to buildBearerHeader. */
  buildTokenHeader?: (accessToken: string) => Record<string, string>;
}

export interface ApiConfig {
  baseUrl: string;
  headers?: Record<string, string>;
  oauth?: OAuthConfig;
}

type OptionalText = string | null | undefined;

export interface CrmContact {
  id: string;
  /** Takes precedence over firstName and lastName. */
  name?: OptionalText;
  firstName?: OptionalText;
  lastName?: OptionalText;
  company?: OptionalText;
  email?: OptionalText;
  /** As the CRM stores them. Contact sync takes the first valid one. */
  phones: OptionalText[];
  url?: OptionalText;
}

export interface CrmContactPage {
  contacts: CrmContact[];
  nextCursor: string | null;
}

export interface CallSummary {
  callId: string;
  direction: CallDirection;
  from: string | null;
  to: string;
  startedAt: EpochMs;
  durationSeconds: number;
  isAnswered: boolean;
  dispositionLabel: string | null;
  subject: string;
  /** Plain text that ends with reference. */
  description: string;
  /** Text that occurs in this call's entry and in no other. */
  reference: string;
}

export interface CallLogger {
  /** Returns the id of the new entry. */
  createEntry(api: CrmApi, contactId: string, call: CallSummary): Promise<string>;
  /** Returns the id of the entry that an earlier createEntry made, if its response was lost. */
  findEntry(api: CrmApi, contactId: string, call: CallSummary): Promise<string | undefined>;
  updateEntry(api: CrmApi, entryId: string, call: CallSummary): Promise<void>;
}

export type ConnectorValues<System extends CrmSystem> = Record<
  (typeof CRM_SYSTEMS)[System]['fields'][number],
  string
>;

export interface ConnectorDefinition<Values> {
  /** The vendor's API description, SDK, source code or docs that the definition follows. */
  sources: string[];
  /** The code or docs that show the record URL. Absent if findContacts returns no url. */
  linkSource?: string;
  configureApi(values: Values): ApiConfig;
  /** Runs once at connect time. The result becomes CrmApi.account. */
  loadAccount?(api: CrmApi): Promise<Record<string, string>>;
  /** May return near misses: the engine keeps only contacts that have the number. */
  findContacts(api: CrmApi, phone: PhoneQuery, values: Values): Promise<CrmContact[]>;
  loadActivity?(api: CrmApi, contactId: string): Promise<Partial<CrmActivity>>;
  listContacts?(api: CrmApi, cursor: string | null): Promise<CrmContactPage>;
  callLogger?: CallLogger;
}

export type Connector<System extends CrmSystem> = ConnectorDefinition<ConnectorValues<System>>;
