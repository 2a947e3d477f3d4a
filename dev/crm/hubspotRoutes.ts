import {compact, uniq} from 'es-toolkit';

import {
  getContactPage,
  searchContacts,
  type FakeRouteRequest,
  type FakeRoutes,
  type StoredContact,
} from './fakeCrmAccount';

export const FAKE_HUBSPOT_ACCOUNT = {
  portalId: '4242',
  uiDomain: 'app.hubspot.com',
  companyCurrency: 'EUR',
};

interface CallBody {
  properties: {hs_call_title: string; hs_call_body: string};
  associations: [{to: {id: string}}];
}

function formatContact({id, firstName, lastName, company, email, phone}: StoredContact) {
  return {
    id: String(id),
    properties: {firstname: firstName, lastname: lastName, company, email, phone},
  };
}

function formatResults(propertySets: object[] = []) {
  return {results: propertySets.map((properties, index) => ({id: String(index + 1), properties}))};
}

function getAssociatedContact({account, body}: FakeRouteRequest) {
  const {filterGroups} = body as {filterGroups: [{filters: [{value: string}]}]};
  return account.contacts[Number(filterGroups[0].filters[0].value) - 1];
}

function getCallText({properties}: CallBody) {
  return {subject: properties.hs_call_title, html: properties.hs_call_body};
}

/** Stages and owners use their names as ids. */
export const HUBSPOT_READ_ROUTES: FakeRoutes = {
  'GET /account-info/2026-03/details': () => FAKE_HUBSPOT_ACCOUNT,
  'GET /crm/v3/objects/contacts': ({account, query}) => {
    const {contacts, nextCursor} = getContactPage(account, query.get('after'));
    return {
      results: contacts.map(formatContact),
      ...(nextCursor && {paging: {next: {after: nextCursor}}}),
    };
  },
  'POST /crm/v3/objects/contacts/search': ({account, body}) => ({
    results: searchContacts(account, (body as {query: string}).query).map(formatContact),
  }),
  'POST /crm/v3/objects/deals/search': request =>
    formatResults(
      getAssociatedContact(request)?.deals?.map(deal => ({
        dealname: deal.title,
        dealstage: deal.stage,
        amount: deal.amount?.toString(),
        deal_currency_code: deal.currency,
        closedate: deal.closeDate && `${deal.closeDate}T12:00:00Z`,
      })),
    ),
  'POST /crm/v3/objects/notes/search': request =>
    formatResults(
      getAssociatedContact(request)?.notes?.map(note => ({
        hs_note_body: `<p>${note.text}</p>`,
        hs_timestamp: new Date(note.createdAt).toISOString(),
        hubspot_owner_id: note.authorName,
      })),
    ),
  'POST /crm/v3/objects/calls/search': ({account}) =>
    formatResults(account.loggedCalls.map(({html}) => ({hs_call_body: html}))),
  'GET /crm/v3/pipelines/deals': ({account}) => {
    const labels = account.contacts.flatMap(({deals = []}) => deals.map(({stage}) => stage));
    return {results: [{stages: uniq(compact(labels)).map(label => ({id: label, label}))}]};
  },
  'GET /crm/v3/owners/': ({account}) => {
    const names = account.contacts.flatMap(({notes = []}) => notes.map(note => note.authorName));
    return {results: uniq(compact(names)).map(name => ({id: name, firstName: name}))};
  },
};

export const HUBSPOT_WRITE_ROUTES: FakeRoutes = {
  'POST /crm/v3/objects/calls': ({account, body}) => {
    const call = body as CallBody;
    const id = account.loggedCalls.push({
      contactId: call.associations[0].to.id,
      ...getCallText(call),
    });
    return {id: String(id), properties: {}};
  },
  'PATCH /crm/v3/objects/calls/:id': ({account, id, body}) => {
    Object.assign(account.loggedCalls[id - 1]!, getCallText(body as CallBody));
    return {id: String(id), properties: {}};
  },
};
