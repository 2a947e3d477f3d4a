import {capitalize, compact, uniq} from 'es-toolkit';
import {z} from 'zod';

import {
  convertTextToHtml,
  optionalText,
  recordId,
  searchEachTerm,
  timestamp,
  unwrapList,
  type CallLogger,
  type CallSummary,
  type Connector,
  type CrmApi,
  type CrmContact,
} from '../engine';

const PAGE_SIZE = 100;

const userSchema = z.object({
  id: recordId,
  name: optionalText,
  email: optionalText,
  phone: optionalText,
  organization_id: recordId.nullish(),
});
const pageSchema = z.object({
  users: z.array(userSchema),
  meta: z.object({has_more: z.boolean(), after_cursor: optionalText}),
});
const organizationsSchema = unwrapList('organizations', z.object({id: recordId, name: z.string()}));
const ticketsSchema = unwrapList(
  'tickets',
  z.object({
    id: recordId,
    subject: optionalText,
    status: z.string(),
    updated_at: timestamp,
    external_id: optionalText,
  }),
);

/** Marks the tickets that are call logs, which the card omits. */
const EXTERNAL_ID_PREFIX = 'dialtide-';

async function mapUsers(api: CrmApi, users: z.infer<typeof userSchema>[]): Promise<CrmContact[]> {
  const ids = uniq(compact(users.map(user => user.organization_id))).join();
  const organizations = ids
    ? await api.getJson('/organizations/show_many', {ids}, organizationsSchema)
    : [];
  return users.map(({phone, organization_id, ...user}) => ({
    ...user,
    company: organizations.find(({id}) => id === organization_id)?.name,
    phones: [phone],
  }));
}

function buildCallText({subject, description}: CallSummary) {
  // A public comment would email the agent's note to the customer.
  return {subject, comment: {html_body: convertTextToHtml(description), public: false}};
}

const callLogger: CallLogger = {
  async createEntry(api, contactId, call) {
    const ticket = {
      ...buildCallText(call),
      requester_id: Number(contactId),
      external_id: EXTERNAL_ID_PREFIX + call.callId,
      status: 'solved',
      tags: ['dialtide'],
    };
    const createdSchema = z.object({ticket: z.object({id: recordId})});
    return (await api.postJson('/tickets', {ticket}, createdSchema)).ticket.id;
  },
  async findEntry(api, _contactId, {callId}) {
    const query = {external_id: EXTERNAL_ID_PREFIX + callId};
    return (await api.getJson('/tickets', query, ticketsSchema))[0]?.id;
  },
  updateEntry: (api, entryId, call) =>
    api.updateJson('PUT', `/tickets/${entryId}`, {ticket: buildCallText(call)}),
};

export const zendesk: Connector<'zendesk'> = {
  sources: [
    'github.com/konfig-sdks/openapi-examples/tree/main/zendesk',
    'github.com/zendesk/zendesk_api_client_php',
    'developer.zendesk.com/api-reference/ticketing/oauth/grant_type_tokens',
  ],
  linkSource: 'github.com/mangohealth/desk2zendesk',
  configureApi: ({subdomain, clientId, clientSecret}) => ({
    baseUrl: `https://${subdomain}.zendesk.com/api/v2`,
    oauth: {
      clientId,
      clientSecret,
      authorizationUrl: `https://${subdomain}.zendesk.com/oauth/authorizations/new`,
      tokenUrl: `https://${subdomain}.zendesk.com/oauth/tokens`,
      scope: 'read tickets:write',
      tokenRequestStyle: 'jsonBody',
    },
  }),
  async findContacts(api, phone, {subdomain}) {
    const users = await searchEachTerm([phone.e164, phone.nationalNumber], query =>
      api.getJson('/users/search', {query}, unwrapList('users', userSchema)),
    );
    return (await mapUsers(api, users)).map(contact => ({
      ...contact,
      url: `https://${subdomain}.zendesk.com/agent/users/${contact.id}`,
    }));
  },
  async loadActivity(api, contactId) {
    const query = {sort_by: 'updated_at', sort_order: 'desc'};
    const tickets = await api.getJson(
      `/users/${contactId}/tickets/requested`,
      query,
      ticketsSchema,
    );
    return {
      tickets: tickets
        .filter(ticket => !ticket.external_id?.startsWith(EXTERNAL_ID_PREFIX))
        .map(ticket => ({
          subject: ticket.subject || `#${ticket.id}`,
          status: capitalize(ticket.status),
          updatedAt: ticket.updated_at,
        })),
    };
  },
  async listContacts(api, cursor) {
    const query = {role: 'end-user', 'page[size]': PAGE_SIZE, 'page[after]': cursor};
    const {users, meta} = await api.getJson('/users', query, pageSchema);
    return {
      contacts: await mapUsers(api, users),
      nextCursor: meta.has_more ? (meta.after_cursor ?? null) : null,
    };
  },
  callLogger,
};
