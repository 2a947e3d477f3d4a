import {DateTime, Duration} from 'luxon';
import {z} from 'zod';

import {
  optionalText,
  recordId,
  timestamp,
  type CallLogger,
  type CallSummary,
  type Connector,
  type CrmApi,
  type CrmContact,
} from '../engine';
import {buildZohoOAuthConfig, getZohoOrigin, unwrapZohoList} from './zohoAccounts';

const SCOPES = [
  'ZohoCRM.modules.READ',
  'ZohoCRM.modules.calls.ALL',
  'ZohoCRM.org.READ',
  'ZohoSearch.securesearch.READ',
];
const CONTACT_FIELDS = 'First_Name,Last_Name,Account_Name,Email,Phone,Mobile';
const PAGE_SIZE = 200;

const lookupFieldSchema = z.object({name: optionalText}).nullish();
const contactSchema = z.object({
  id: recordId,
  First_Name: optionalText,
  Last_Name: optionalText,
  Account_Name: lookupFieldSchema,
  Email: optionalText,
  Phone: optionalText,
  Mobile: optionalText,
});
const pageSchema = z
  .object({data: z.array(contactSchema), info: z.object({next_page_token: optionalText})})
  .nullable();
const organizationSchema = z.object({
  org: z.tuple([z.object({domain_name: z.string(), iso_code: z.string()})]),
});
const dealSchema = z.object({
  Deal_Name: z.string(),
  Stage: optionalText,
  Amount: z.number().nullish(),
  Currency: optionalText,
  Closing_Date: optionalText,
});
const noteSchema = z.object({
  Note_Content: optionalText,
  Created_Time: timestamp,
  Owner: lookupFieldSchema,
});
const callSchema = z.object({id: recordId, Description: optionalText});
const createdSchema = z.object({
  data: z.tuple([z.object({code: z.literal('SUCCESS'), details: z.object({id: recordId})})]),
});

function mapContact(contact: z.infer<typeof contactSchema>): CrmContact {
  return {
    id: contact.id,
    firstName: contact.First_Name,
    lastName: contact.Last_Name,
    company: contact.Account_Name?.name,
    email: contact.Email,
    phones: [contact.Mobile, contact.Phone],
  };
}

/** Returns the first page of a related list, newest first, with the fields of itemSchema. */
function listRelated<Shape extends z.ZodRawShape>(
  api: CrmApi,
  contactId: string,
  listName: string,
  itemSchema: z.ZodObject<Shape>,
) {
  const fields = Object.keys(itemSchema.shape).join();
  const query = {fields, sort_by: 'Modified_Time', sort_order: 'desc'};
  return api.getJson(`/Contacts/${contactId}/${listName}`, query, unwrapZohoList(itemSchema));
}

function getCallType({direction, isAnswered}: CallSummary): string {
  if (direction === 'outbound') {
    return 'Outbound';
  }
  return isAnswered ? 'Inbound' : 'Missed';
}

const callLogger: CallLogger = {
  async createEntry(api, contactId, call) {
    const record = {
      Subject: call.subject,
      Description: call.description,
      Who_Id: {id: contactId},
      Call_Type: getCallType(call),
      Call_Start_Time: DateTime.fromMillis(call.startedAt, {zone: 'utc'}).toFormat(
        "yyyy-MM-dd'T'HH:mm:ssZZ",
      ),
      // Call_Duration is mandatory for a completed call, so it is rounded up to at least 1 minute.
      Call_Duration: Duration.fromObject({
        minutes: Math.max(Math.ceil(call.durationSeconds / 60), 1),
      }).toFormat('hh:mm'),
    };
    return (await api.postJson('/Calls', {data: [record]}, createdSchema)).data[0].details.id;
  },
  async findEntry(api, contactId, {reference}) {
    const query = {
      criteria: `(Who_Id:equals:${contactId})`,
      fields: 'Description',
      sort_by: 'Created_Time',
      sort_order: 'desc',
    };
    const calls = await api.getJson('/Calls/search', query, unwrapZohoList(callSchema));
    return calls.find(({Description}) => Description?.includes(reference))?.id;
  },
  updateEntry: (api, entryId, {subject, description}) =>
    api.updateJson('PUT', `/Calls/${entryId}`, {
      data: [{Subject: subject, Description: description}],
    }),
};

export const zohoCrm: Connector<'zohoCrm'> = {
  sources: [
    'github.com/zoho/crm-oas',
    'help.zoho.com/portal/en/community/topic/kaizen-38-calls-api',
  ],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: values => ({
    baseUrl: `${getZohoOrigin('www.zohoapis', values.region)}/crm/v8`,
    oauth: buildZohoOAuthConfig(values, SCOPES),
  }),
  async loadAccount(api) {
    const {org} = await api.getJson('/org', {}, organizationSchema);
    return {domainName: org[0].domain_name, currency: org[0].iso_code};
  },
  async findContacts(api, phone, {region}) {
    const query = {phone: phone.nationalNumber, fields: CONTACT_FIELDS};
    const contacts = await api.getJson('/Contacts/search', query, unwrapZohoList(contactSchema));
    const organizationUrl = `${getZohoOrigin('crm.zoho', region)}/crm/${api.account.domainName}`;
    return contacts.map(contact => ({
      ...mapContact(contact),
      url: `${organizationUrl}/tab/Contacts/${contact.id}`,
    }));
  },
  async loadActivity(api, contactId) {
    const [deals, notes] = await Promise.all([
      listRelated(api, contactId, 'Deals', dealSchema),
      listRelated(api, contactId, 'Notes', noteSchema),
    ]);
    return {
      deals: deals.map(deal => ({
        title: deal.Deal_Name,
        stage: deal.Stage ?? null,
        amount: deal.Amount ?? null,
        currency: deal.Currency ?? api.account.currency ?? null,
        closeDate: deal.Closing_Date ?? null,
      })),
      notes: notes.map(note => ({
        text: note.Note_Content ?? '',
        authorName: note.Owner?.name ?? null,
        createdAt: note.Created_Time,
      })),
    };
  },
  async listContacts(api, cursor) {
    const query = {fields: CONTACT_FIELDS, per_page: PAGE_SIZE, page_token: cursor};
    const page = await api.getJson('/Contacts', query, pageSchema);
    return {
      contacts: page?.data.map(mapContact) ?? [],
      nextCursor: page?.info.next_page_token ?? null,
    };
  },
  callLogger,
};
