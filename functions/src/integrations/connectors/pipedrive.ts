import {compact, uniq} from 'es-toolkit';
import {Duration} from 'luxon';
import {z} from 'zod';

import {
  ACTIVITY_LIMIT,
  convertHtmlToText,
  convertTextToHtml,
  optionalText,
  pluckText,
  recordId,
  timestamp,
  unwrapList,
  type CallLogger,
  type CallSummary,
  type Connector,
} from '../engine';

/** The organizations endpoint accepts at most 100 ids. */
const PAGE_SIZE = 100;

const namedSchema = z.object({id: recordId, name: z.string()});
const userSchema = z.object({data: z.object({company_domain: z.string()})});
const searchItemSchema = z.object({
  id: recordId,
  name: optionalText,
  phones: z.array(z.string()),
  emails: z.array(z.string()),
  organization: z.object({name: optionalText}).nullish(),
});
const searchSchema = z.object({data: unwrapList('items', z.object({item: searchItemSchema}))});
const personSchema = z.object({
  id: recordId,
  first_name: optionalText,
  last_name: optionalText,
  org_id: recordId.nullish(),
  phones: pluckText('value'),
  emails: pluckText('value'),
});
const pageSchema = z.object({
  data: z.array(personSchema),
  additional_data: z.object({next_cursor: optionalText}).nullish(),
});
const dealSchema = z.object({
  title: z.string(),
  stage_id: recordId,
  value: z.number().nullish(),
  currency: optionalText,
  expected_close_date: optionalText,
});
const noteSchema = z.object({
  content: z.string(),
  add_time: timestamp,
  user: z.object({name: optionalText}).nullish(),
});
/** Version 1 of the API returns null for an empty list. */
const notesSchema = z.object({data: z.array(noteSchema).nullable()});
const activitySchema = z.object({id: recordId, note: optionalText});

function buildCallText({subject, description}: CallSummary) {
  return {subject, note: convertTextToHtml(description)};
}

const callLogger: CallLogger = {
  async createEntry(api, contactId, call) {
    const startTime = new Date(call.startedAt).toISOString();
    const activity = {
      ...buildCallText(call),
      type: 'call',
      done: true,
      due_date: startTime.slice(0, 10),
      due_time: startTime.slice(11, 16),
      duration: Duration.fromObject({minutes: Math.ceil(call.durationSeconds / 60)}).toFormat(
        'hh:mm',
      ),
      participants: [{person_id: Number(contactId), primary: true}],
    };
    const {data} = await api.postJson(
      '/api/v2/activities',
      activity,
      z.object({data: activitySchema}),
    );
    return data.id;
  },
  async findEntry(api, contactId, {reference}) {
    const query = {
      person_id: contactId,
      sort_by: 'add_time',
      sort_direction: 'desc',
      limit: PAGE_SIZE,
    };
    const activities = await api.getJson(
      '/api/v2/activities',
      query,
      unwrapList('data', activitySchema),
    );
    return activities.find(({note}) => note?.includes(reference))?.id;
  },
  updateEntry: (api, entryId, call) =>
    api.updateJson('PATCH', `/api/v2/activities/${entryId}`, buildCallText(call)),
};

export const pipedrive: Connector<'pipedrive'> = {
  sources: ['github.com/pipedrive/client-nodejs'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://api.pipedrive.com',
    headers: {'x-api-token': accessToken},
  }),
  async loadAccount(api) {
    const {data} = await api.getJson('/v1/users/me', {}, userSchema);
    return {companyDomain: data.company_domain};
  },
  async findContacts(api, phone) {
    const query = {term: phone.nationalNumber, fields: 'phone'};
    const {data} = await api.getJson('/api/v2/persons/search', query, searchSchema);
    return data.map(({item}) => ({
      id: item.id,
      name: item.name,
      company: item.organization?.name,
      email: item.emails[0],
      phones: item.phones,
      url: `https://${api.account.companyDomain}.pipedrive.com/person/${item.id}`,
    }));
  },
  async loadActivity(api, contactId) {
    const filter = {person_id: contactId, limit: ACTIVITY_LIMIT};
    const dealQuery = {...filter, sort_by: 'update_time', sort_direction: 'desc'};
    const [deals, stages, notes] = await Promise.all([
      api.getJson('/api/v2/deals', dealQuery, unwrapList('data', dealSchema)),
      api.getJson('/api/v2/stages', {limit: 500}, unwrapList('data', namedSchema)),
      api.getJson('/v1/notes', {...filter, sort: 'add_time DESC'}, notesSchema),
    ]);
    return {
      deals: deals.map(deal => ({
        title: deal.title,
        stage: stages.find(({id}) => id === deal.stage_id)?.name ?? null,
        amount: deal.value ?? null,
        currency: deal.currency ?? null,
        closeDate: deal.expected_close_date ?? null,
      })),
      notes: (notes.data ?? []).map(note => ({
        text: convertHtmlToText(note.content),
        authorName: note.user?.name ?? null,
        createdAt: note.add_time,
      })),
    };
  },
  async listContacts(api, cursor) {
    const page = await api.getJson('/api/v2/persons', {limit: PAGE_SIZE, cursor}, pageSchema);
    const ids = uniq(compact(page.data.map(person => person.org_id))).join();
    const organizations = ids
      ? await api.getJson('/api/v2/organizations', {ids}, unwrapList('data', namedSchema))
      : [];
    return {
      contacts: page.data.map(person => ({
        id: person.id,
        firstName: person.first_name,
        lastName: person.last_name,
        company: organizations.find(({id}) => id === person.org_id)?.name,
        email: person.emails[0],
        phones: person.phones,
      })),
      nextCursor: page.additional_data?.next_cursor ?? null,
    };
  },
  callLogger,
};
