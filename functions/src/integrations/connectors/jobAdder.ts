import {z} from 'zod';

import {optionalText, recordId, searchEachTerm, unwrapList, type Connector} from '../engine';

const candidateSchema = z.object({
  candidateId: recordId,
  firstName: optionalText,
  lastName: optionalText,
  email: optionalText,
  phone: optionalText,
  mobile: optionalText,
});

export const jobAdder: Connector<'jobAdder'> = {
  sources: ['github.com/konfig-sdks/openapi-examples/tree/main/jobadder'],
  configureApi: ({clientId, clientSecret}) => ({
    baseUrl: 'https://api.jobadder.com/v2',
    oauth: {
      clientId,
      clientSecret,
      authorizationUrl: 'https://id.jobadder.com/connect/authorize',
      tokenUrl: 'https://id.jobadder.com/connect/token',
      scope: 'read_candidate offline_access',
    },
  }),
  async findContacts(api, {spellings}) {
    const candidates = await searchEachTerm(spellings, spelling =>
      api.getJson('/candidates', {Phone: spelling}, unwrapList('items', candidateSchema)),
    );
    return candidates.map(({candidateId, phone, mobile, ...candidate}) => ({
      ...candidate,
      id: candidateId,
      phones: [mobile, phone],
    }));
  },
};
