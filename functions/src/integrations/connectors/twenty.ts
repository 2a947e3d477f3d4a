import {z} from 'zod';

import {
  buildBearerHeader,
  optionalText,
  quoteDouble,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const personSchema = z.object({
  id: recordId,
  name: z.object({firstName: optionalText, lastName: optionalText}),
  emails: z.object({primaryEmail: optionalText}).nullish(),
  phones: z.object({primaryPhoneCallingCode: optionalText, primaryPhoneNumber: z.string()}),
});
const responseSchema = z.object({data: unwrapList('people', personSchema)});

export const twenty: Connector<'twenty'> = {
  sources: ['github.com/twentyhq/twenty'],
  linkSource: 'github.com/twentyhq/twenty',
  configureApi: ({siteUrl, apiKey}) => ({
    baseUrl: `${siteUrl}/rest`,
    headers: buildBearerHeader(apiKey),
  }),
  async findContacts(api, {nationalNumber}, {siteUrl}) {
    const filter = `phones.primaryPhoneNumber[eq]:${quoteDouble(nationalNumber)}`;
    const {data} = await api.getJson('/people', {filter}, responseSchema);
    return data.map(({id, name, emails, phones}) => ({
      id,
      ...name,
      email: emails?.primaryEmail,
      phones: [`${phones.primaryPhoneCallingCode ?? ''}${phones.primaryPhoneNumber}`],
      url: `${siteUrl}/object/person/${id}`,
    }));
  },
};
