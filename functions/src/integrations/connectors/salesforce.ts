import {z} from 'zod';

import {
  ACTIVITY_LIMIT,
  escapeSoslTerm,
  optionalText,
  quoteSingle,
  recordId,
  timestamp,
  unwrapList,
  type CallLogger,
  type CallSummary,
  type Connector,
  type CrmApi,
  type CrmContact,
} from '../engine';

const CONTACT_FIELDS = 'Id, FirstName, LastName, Email, Phone, MobilePhone, Account.Name';
const LEAD_FIELDS = 'Id, FirstName, LastName, Email, Phone, MobilePhone, Company';

const namedRecordSchema = z.object({Name: optionalText}).nullish();
const personSchema = z.object({
  Id: recordId,
  FirstName: optionalText,
  LastName: optionalText,
  Email: optionalText,
  Phone: optionalText,
  MobilePhone: optionalText,
  Company: optionalText,
  Account: namedRecordSchema,
});
const searchRecordSchema = personSchema.extend({attributes: z.object({type: z.string()})});
const pageSchema = z.object({records: z.array(personSchema), nextRecordsUrl: optionalText});
const opportunitySchema = z.object({
  Name: z.string(),
  StageName: z.string(),
  Amount: z.number().nullable(),
  CloseDate: z.string(),
});
const noteSchema = z.object({
  Title: z.string(),
  Body: optionalText,
  CreatedDate: timestamp,
  CreatedBy: namedRecordSchema,
});

function mapPerson(person: z.infer<typeof personSchema>): CrmContact {
  return {
    id: person.Id,
    firstName: person.FirstName,
    lastName: person.LastName,
    company: person.Account?.Name ?? person.Company,
    email: person.Email,
    phones: [person.MobilePhone, person.Phone],
  };
}

function queryRecords<Row>(api: CrmApi, soql: string, rowSchema: z.ZodType<Row>): Promise<Row[]> {
  return api.getJson('/query', {q: soql}, unwrapList('records', rowSchema));
}

function buildCallText({subject, description, dispositionLabel}: CallSummary) {
  return {Subject: subject, Description: description, CallDisposition: dispositionLabel};
}

const callLogger: CallLogger = {
  async createEntry(api, contactId, call) {
    const task = {
      ...buildCallText(call),
      WhoId: contactId,
      TaskSubtype: 'Call',
      Status: 'Completed',
      ActivityDate: new Date(call.startedAt).toISOString().slice(0, 10),
      CallType: call.direction === 'inbound' ? 'Inbound' : 'Outbound',
      CallDurationInSeconds: call.durationSeconds,
      CallObject: call.callId,
    };
    return (await api.postJson('/sobjects/Task', task, z.object({id: recordId}))).id;
  },
  async findEntry(api, contactId, {callId}) {
    const filter = `WhoId = ${quoteSingle(contactId)} AND CallObject = ${quoteSingle(callId)}`;
    const tasks = await queryRecords(
      api,
      `SELECT Id FROM Task WHERE ${filter}`,
      z.object({Id: recordId}),
    );
    return tasks[0]?.Id;
  },
  updateEntry: (api, entryId, call) =>
    api.updateJson('PATCH', `/sobjects/Task/${entryId}`, buildCallText(call)),
};

export const salesforce: Connector<'salesforce'> = {
  sources: [
    'developer.salesforce.com/docs/platform/api-rest/guide/dome-search.md',
    'developer.salesforce.com/docs/platform/api/guide/sforce-api-calls-search.html',
    'developer.salesforce.com/docs/atlas.en-us.196.0.sfFieldRef.meta/sfFieldRef/salesforce_field_reference_Task.htm',
    'github.com/jsforce/jsforce',
  ],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({siteUrl, clientId, clientSecret}) => ({
    baseUrl: `${siteUrl}/services/data/v62.0`,
    oauth: {
      clientId,
      clientSecret,
      authorizationUrl: `${siteUrl}/services/oauth2/authorize`,
      tokenUrl: `${siteUrl}/services/oauth2/token`,
      scope: 'api refresh_token',
    },
  }),
  async findContacts(api, phone, {siteUrl}) {
    const terms = phone.spellings.map(spelling => `"${escapeSoslTerm(spelling)}"`).join(' OR ');
    const sosl = `FIND {${terms}} IN PHONE FIELDS RETURNING Contact(${CONTACT_FIELDS}), Lead(${LEAD_FIELDS} WHERE IsConverted = false)`;
    const people = await api.getJson(
      '/search',
      {q: sosl},
      unwrapList('searchRecords', searchRecordSchema),
    );
    return people.map(person => ({
      ...mapPerson(person),
      url: `${siteUrl}/lightning/r/${person.attributes.type}/${person.Id}/view`,
    }));
  },
  async loadActivity(api, contactId) {
    const quotedId = quoteSingle(contactId);
    const [opportunities, notes] = await Promise.all([
      queryRecords(
        api,
        `SELECT Name, StageName, Amount, CloseDate FROM Opportunity WHERE Id IN (SELECT OpportunityId FROM OpportunityContactRole WHERE ContactId = ${quotedId}) ORDER BY LastModifiedDate DESC LIMIT ${ACTIVITY_LIMIT}`,
        opportunitySchema,
      ),
      queryRecords(
        api,
        `SELECT Title, Body, CreatedDate, CreatedBy.Name FROM Note WHERE ParentId = ${quotedId} AND IsPrivate = false ORDER BY CreatedDate DESC LIMIT ${ACTIVITY_LIMIT}`,
        noteSchema,
      ),
    ]);
    return {
      deals: opportunities.map(({Name, StageName, Amount, CloseDate}) => ({
        title: Name,
        stage: StageName,
        amount: Amount,
        // CurrencyIsoCode exists only in multi-currency orgs, and selecting it fails elsewhere.
        currency: null,
        closeDate: CloseDate,
      })),
      notes: notes.map(({Title, Body, CreatedDate, CreatedBy}) => ({
        text: Body ?? Title,
        authorName: CreatedBy?.Name ?? null,
        createdAt: CreatedDate,
      })),
    };
  },
  async listContacts(api, cursor) {
    const {records, nextRecordsUrl} = cursor
      ? await api.getJson(`/query/${cursor}`, {}, pageSchema)
      : await api.getJson('/query', {q: `SELECT ${CONTACT_FIELDS} FROM Contact`}, pageSchema);
    return {
      contacts: records.map(mapPerson),
      nextCursor: nextRecordsUrl?.split('/').at(-1) ?? null,
    };
  },
  callLogger,
};
