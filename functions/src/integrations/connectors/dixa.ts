import {z} from 'zod';

import {optionalText, recordId, unwrapList, type Connector} from '../engine';

const userSchema = z.object({
  id: recordId,
  displayName: optionalText,
  email: optionalText,
  phoneNumber: optionalText,
  additionalPhoneNumbers: z.array(z.string()).default([]),
});

export const dixa: Connector<'dixa'> = {
  sources: ['github.com/konfig-sdks/openapi-examples/tree/main/dixa'],
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://dev.dixa.io/v1',
    headers: {Authorization: accessToken},
  }),
  async findContacts(api, {e164}) {
    const users = await api.findJson(
      {method: 'GET', path: '/endusers', query: {phone: e164}},
      unwrapList('data', userSchema),
    );
    return (users ?? []).map(user => ({
      id: user.id,
      name: user.displayName,
      email: user.email,
      phones: [user.phoneNumber, ...user.additionalPhoneNumbers],
    }));
  },
};
