import {z} from 'zod';

import {buildBasicHeader, optionalText, recordId, unwrapList, type Connector} from '../engine';

const userSchema = z.object({
  sys_id: recordId,
  name: optionalText,
  email: optionalText,
  phone: optionalText,
  mobile_phone: optionalText,
});

export const serviceNow: Connector<'serviceNow'> = {
  sources: ['github.com/ServiceNow/PySNC'],
  linkSource: 'github.com/ServiceNow/ServiceNowDocs',
  configureApi: ({subdomain, username, password}) => ({
    baseUrl: `https://${subdomain}.service-now.com/api/now`,
    headers: buildBasicHeader(username, password),
  }),
  async findContacts(api, {substrings}, {subdomain}) {
    const conditions = substrings.flatMap(term => [`phoneLIKE${term}`, `mobile_phoneLIKE${term}`]);
    const query = {
      sysparm_query: conditions.join('^OR'),
      sysparm_fields: Object.keys(userSchema.shape).join(),
      sysparm_limit: 20,
    };
    const users = await api.getJson('/table/sys_user', query, unwrapList('result', userSchema));
    return users.map(({sys_id, phone, mobile_phone, ...user}) => ({
      ...user,
      id: sys_id,
      phones: [mobile_phone, phone],
      url: `https://${subdomain}.service-now.com/sys_user.do?sys_id=${sys_id}`,
    }));
  },
};
