import {z} from 'zod';

import {buildBearerHeader, optionalText, recordId, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  name: optionalText,
  handles: z.array(z.object({handle: z.string(), source: z.string()})),
});

export const front: Connector<'front'> = {
  sources: ['github.com/frontapp/front-api-specs', 'dev.frontapp.com/docs/resource-aliases-1'],
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://api2.frontapp.com',
    headers: buildBearerHeader(accessToken),
  }),
  async findContacts(api, {e164}) {
    const path = `/contacts/alt:phone:${encodeURIComponent(e164)}`;
    const contact = await api.findJson({method: 'GET', path}, contactSchema);
    if (!contact) {
      return [];
    }
    const {id, name, handles} = contact;
    const getHandles = (sourceName: string) =>
      handles.filter(({source}) => source === sourceName).map(({handle}) => handle);
    return [{id, name, email: getHandles('email')[0], phones: getHandles('phone')}];
  },
};
