import type {CrmActivity} from '@domain';
import type {CrmResponse} from '@functions/integrations/engine/CrmTransport';

export interface FakeCrmContact extends Partial<CrmActivity> {
  firstName: string;
  lastName: string;
  phone: string | null;
  email?: string | null;
  company?: string | null;
}

/** "loseResponse" applies each write and then drops the connection. */
export type FakeCrmFault =
  'hang' | 'rateLimit' | 'revokeToken' | 'loseResponse' | 'denyWrites' | 'denyDeals';

/** The id of a contact or of a logged call is its array index plus one. */
export interface FakeCrmAccount {
  contacts: FakeCrmContact[];
  loggedCalls: {contactId: string; subject: string; html: string}[];
  fault: FakeCrmFault | null;
  pageSize: number;
  requestCount: number;
  /** The number of OAuth tokens issued. Only the latest one is valid. */
  tokenCount: number;
}

export interface FakeRouteRequest {
  account: FakeCrmAccount;
  /** The numeric path segment that the route key writes as ":id". */
  id: number;
  query: URLSearchParams;
  body: unknown;
}

/** Maps "METHOD /path" to a function that returns the JSON response body. */
export type FakeRoutes = Record<string, (request: FakeRouteRequest) => unknown>;

export function buildJsonResponse(json: unknown, status = 200): CrmResponse {
  return {status, retryAfter: null, body: JSON.stringify(json)};
}

export function listContacts({contacts}: FakeCrmAccount) {
  return contacts.map((contact, index) => ({...contact, id: index + 1}));
}

export type StoredContact = ReturnType<typeof listContacts>[number];

/** Matches on digits alone, so it also returns longer numbers that contain them. */
export function searchContacts(account: FakeCrmAccount, term: string): StoredContact[] {
  const getDigits = (text: string) => text.replace(/\D/g, '');
  return listContacts(account).filter(
    ({phone}) => phone && getDigits(phone).includes(getDigits(term)),
  );
}

export function getContactPage(account: FakeCrmAccount, cursor: string | null) {
  const endIndex = Number(cursor) + account.pageSize;
  return {
    contacts: listContacts(account).slice(Number(cursor), endIndex),
    nextCursor: endIndex < account.contacts.length ? String(endIndex) : null,
  };
}
