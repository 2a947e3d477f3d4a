import {z} from 'zod';

import {getContactName, type CrmDeal, type CrmNote} from '@domain';

import {
  ACTIVITY_LIMIT,
  buildBearerHeader,
  convertHtmlToText,
  convertTextToHtml,
  optionalText,
  recordId,
  unwrapList,
  type CallLogger,
  type CallSummary,
  type Connector,
  type CrmApi,
  type CrmContact,
} from '../engine';

const CONTACT_PROPERTIES = ['firstname', 'lastname', 'company', 'email', 'phone', 'mobilephone'];
const DEAL_PROPERTIES = ['dealname', 'dealstage', 'amount', 'deal_currency_code', 'closedate'];
const CALL_TO_CONTACT = {associationCategory: 'HUBSPOT_DEFINED', associationTypeId: 194};
const PAGE_SIZE = 100;

const objectSchema = z.object({id: recordId, properties: z.record(z.string(), optionalText)});
const pageSchema = z.object({
  results: z.array(objectSchema),
  paging: z.object({next: z.object({after: z.string()}).optional()}).nullish(),
});
const accountSchema = z.object({
  portalId: recordId,
  uiDomain: z.string(),
  companyCurrency: z.string(),
});
const pipelinesSchema = unwrapList(
  'results',
  z.object({stages: z.array(z.object({id: recordId, label: z.string()}))}),
);
const ownersSchema = unwrapList(
  'results',
  z.object({id: recordId, firstName: z.string().catch(''), lastName: z.string().catch('')}),
);

function mapContact({id, properties}: z.infer<typeof objectSchema>): CrmContact {
  const {firstname, lastname, company, email, mobilephone, phone} = properties;
  return {
    id,
    firstName: firstname,
    lastName: lastname,
    company,
    email,
    phones: [mobilephone, phone],
  };
}

/** Returns the contact's objects in descending order of sortBy. */
async function searchAssociated(
  api: CrmApi,
  objectType: 'deals' | 'notes' | 'calls',
  contactId: string,
  {sortBy, ...options}: {sortBy: string; properties: string[]; limit: number},
) {
  const filters = [{propertyName: 'associations.contact', operator: 'EQ', value: contactId}];
  const sorts = [{propertyName: sortBy, direction: 'DESCENDING'}];
  const body = {filterGroups: [{filters}], sorts, ...options};
  return (await api.postJson(`/crm/v3/objects/${objectType}/search`, body, pageSchema)).results;
}

async function loadDeals(api: CrmApi, contactId: string): Promise<CrmDeal[]> {
  const [deals, pipelines] = await Promise.all([
    searchAssociated(api, 'deals', contactId, {
      sortBy: 'hs_lastmodifieddate',
      properties: DEAL_PROPERTIES,
      limit: ACTIVITY_LIMIT,
    }),
    api.getJson('/crm/v3/pipelines/deals', {}, pipelinesSchema),
  ]);
  const stages = pipelines.flatMap(pipeline => pipeline.stages);
  return deals.map(({properties}) => ({
    title: properties.dealname ?? '',
    stage: stages.find(({id}) => id === properties.dealstage)?.label ?? null,
    amount: properties.amount ? Number(properties.amount) : null,
    currency: properties.deal_currency_code || api.account.companyCurrency || null,
    closeDate: properties.closedate?.slice(0, 10) || null,
  }));
}

async function loadNotes(api: CrmApi, contactId: string): Promise<CrmNote[]> {
  const [notes, owners] = await Promise.all([
    searchAssociated(api, 'notes', contactId, {
      sortBy: 'hs_timestamp',
      properties: ['hs_note_body', 'hs_timestamp', 'hubspot_owner_id'],
      limit: ACTIVITY_LIMIT,
    }),
    api.getJson('/crm/v3/owners/', {limit: PAGE_SIZE}, ownersSchema),
  ]);
  return notes.map(({properties}) => {
    const owner = owners.find(({id}) => id === properties.hubspot_owner_id);
    return {
      text: convertHtmlToText(properties.hs_note_body ?? ''),
      authorName: owner ? getContactName(owner) : null,
      createdAt: Date.parse(properties.hs_timestamp ?? ''),
    };
  });
}

function buildCallText({subject, description}: CallSummary) {
  return {hs_call_title: subject, hs_call_body: convertTextToHtml(description)};
}

const callLogger: CallLogger = {
  async createEntry(api, contactId, call) {
    const properties = {
      ...buildCallText(call),
      hs_timestamp: new Date(call.startedAt).toISOString(),
      hs_call_direction: call.direction.toUpperCase(),
      hs_call_duration: String(call.durationSeconds * 1000),
      hs_call_from_number: call.from,
      hs_call_to_number: call.to,
      hs_call_status: call.isAnswered ? 'COMPLETED' : 'NO_ANSWER',
    };
    const associations = [{to: {id: contactId}, types: [CALL_TO_CONTACT]}];
    return (await api.postJson('/crm/v3/objects/calls', {properties, associations}, objectSchema))
      .id;
  },
  async findEntry(api, contactId, {reference}) {
    const calls = await searchAssociated(api, 'calls', contactId, {
      sortBy: 'hs_createdate',
      properties: ['hs_call_body'],
      limit: PAGE_SIZE,
    });
    return calls.find(({properties}) => properties.hs_call_body?.includes(reference))?.id;
  },
  updateEntry: (api, entryId, call) =>
    api.updateJson('PATCH', `/crm/v3/objects/calls/${entryId}`, {properties: buildCallText(call)}),
};

export const hubspot: Connector<'hubspot'> = {
  sources: [
    'github.com/HubSpot/hubspot-api-nodejs',
    'developers.hubspot.com/docs/guides/api/crm/engagements/calls',
    'developers.hubspot.com/docs/api-reference/latest/account/account-information/get-account-details',
  ],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://api.hubapi.com',
    headers: buildBearerHeader(accessToken),
  }),
  loadAccount: api => api.getJson('/account-info/2026-03/details', {}, accountSchema),
  async findContacts(api, phone) {
    // HubSpot indexes phone properties without their country code or punctuation.
    const body = {query: phone.nationalNumber, properties: CONTACT_PROPERTIES};
    const {results} = await api.postJson('/crm/v3/objects/contacts/search', body, pageSchema);
    const {uiDomain, portalId} = api.account;
    return results.map(contact => ({
      ...mapContact(contact),
      url: `https://${uiDomain}/contacts/${portalId}/contact/${contact.id}`,
    }));
  },
  async loadActivity(api, contactId) {
    const [deals, notes] = await Promise.all([
      loadDeals(api, contactId),
      loadNotes(api, contactId),
    ]);
    return {deals, notes};
  },
  async listContacts(api, cursor) {
    const query = {limit: PAGE_SIZE, properties: CONTACT_PROPERTIES.join(), after: cursor};
    const {results, paging} = await api.getJson('/crm/v3/objects/contacts', query, pageSchema);
    return {contacts: results.map(mapContact), nextCursor: paging?.next?.after ?? null};
  },
  callLogger,
};
