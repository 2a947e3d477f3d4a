import {createHash} from 'node:crypto';

import type {CrmResponse} from '@functions/integrations/engine/CrmTransport';

import {
  buildJsonResponse,
  getContactPage,
  listContacts,
  searchContacts,
  type FakeCrmAccount,
  type FakeRoutes,
  type StoredContact,
} from './fakeCrmAccount';

export const FAKE_OAUTH_CLIENT = {clientId: 'dialtide', clientSecret: 'dev-secret'};

const TOKEN_LIFETIME_SECONDS = 1800;

interface TicketBody {
  ticket: {subject: string; comment: {html_body: string}; requester_id: number};
}

/** A contact's organization has the contact's id. */
function formatUser({id, firstName, lastName, email, phone, company}: StoredContact) {
  return {id, name: `${firstName} ${lastName}`, email, phone, organization_id: company ? id : null};
}

function getCallText({ticket}: TicketBody) {
  return {subject: ticket.subject, html: ticket.comment.html_body};
}

/** Returns the redirect that follows consent. The code is the PKCE challenge, so it needs no state. */
export function buildConsentRedirectUrl(authorizationUrl: string, {isAllowed = true} = {}): string {
  const {searchParams} = new URL(authorizationUrl);
  const query = new URLSearchParams({
    state: searchParams.get('state') ?? '',
    ...(isAllowed ? {code: searchParams.get('code_challenge') ?? ''} : {error: 'access_denied'}),
  });
  return `${searchParams.get('redirect_uri')}?${query}`;
}

export function getZendeskAccessToken({tokenCount}: FakeCrmAccount): string {
  return `access-${tokenCount}`;
}

/** Like Zendesk, invalidates the previous access and refresh tokens. */
export function issueZendeskToken(
  account: FakeCrmAccount,
  grant: Record<string, string>,
): CrmResponse {
  const isGrantValid =
    grant.grant_type === 'refresh_token'
      ? grant.refresh_token === `refresh-${account.tokenCount}`
      : grant.code ===
        createHash('sha256')
          .update(grant.code_verifier ?? '')
          .digest('base64url');
  if (!isGrantValid || grant.client_secret !== FAKE_OAUTH_CLIENT.clientSecret) {
    return buildJsonResponse({error: 'invalid_grant'}, 400);
  }
  account.tokenCount++;
  return buildJsonResponse({
    access_token: getZendeskAccessToken(account),
    refresh_token: `refresh-${account.tokenCount}`,
    token_type: 'bearer',
    expires_in: TOKEN_LIFETIME_SECONDS,
  });
}

export const ZENDESK_READ_ROUTES: FakeRoutes = {
  'GET /api/v2/users': ({account, query}) => {
    const {contacts, nextCursor} = getContactPage(account, query.get('page[after]'));
    return {
      users: contacts.map(formatUser),
      meta: {has_more: nextCursor !== null, after_cursor: nextCursor},
    };
  },
  'GET /api/v2/users/search': ({account, query}) => ({
    users: searchContacts(account, query.get('query') ?? '').map(formatUser),
  }),
  'GET /api/v2/organizations/show_many': ({account}) => ({
    organizations: listContacts(account).flatMap(({id, company}) =>
      company ? {id, name: company} : [],
    ),
  }),
  'GET /api/v2/users/:id/tickets/requested': ({account, id}) => ({
    tickets: (account.contacts[id - 1]?.tickets ?? []).map(
      ({subject, status, updatedAt}, index) => ({
        id: index + 1,
        subject,
        status: status.toLowerCase(),
        updated_at: new Date(updatedAt).toISOString(),
      }),
    ),
  }),
  'GET /api/v2/tickets': ({account, query}) => {
    const callId = query.get('external_id')?.replace('dialtide-', '');
    const index = account.loggedCalls.findIndex(({html}) => html.endsWith(` ${callId}]`));
    return {
      tickets:
        index < 0 ? [] : [{id: index + 1, status: 'solved', updated_at: new Date().toISOString()}],
    };
  },
};

export const ZENDESK_WRITE_ROUTES: FakeRoutes = {
  'POST /api/v2/tickets': ({account, body}) => {
    const request = body as TicketBody;
    const contactId = String(request.ticket.requester_id);
    return {ticket: {id: account.loggedCalls.push({contactId, ...getCallText(request)})}};
  },
  'PUT /api/v2/tickets/:id': ({account, id, body}) => {
    Object.assign(account.loggedCalls[id - 1]!, getCallText(body as TicketBody));
    return {ticket: {id}};
  },
};
