import {z} from 'zod';

import {
  buildBearerHeader,
  optionalText,
  pluckText,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const fieldSchema = z.object({field_code: optionalText, values: pluckText('value').catch([])});
const contactSchema = z.object({
  id: recordId,
  name: optionalText,
  custom_fields_values: z.array(fieldSchema).nullish(),
});
/** An empty result has status 204 and no body. */
const responseSchema = z.object({_embedded: unwrapList('contacts', contactSchema)}).nullable();

export const kommo: Connector<'kommo'> = {
  sources: ['github.com/amocrm/amocrm-api-php'],
  configureApi: ({subdomain, accessToken}) => ({
    baseUrl: `https://${subdomain}.kommo.com/api/v4`,
    headers: buildBearerHeader(accessToken),
  }),
  async findContacts(api, {nationalNumber}) {
    const response = await api.getJson('/contacts', {query: nationalNumber}, responseSchema);
    return (response?._embedded ?? []).map(({id, name, custom_fields_values}) => {
      const getValues = (fieldCode: string) =>
        custom_fields_values?.find(field => field.field_code === fieldCode)?.values ?? [];
      return {
        id,
        name,
        email: getValues('EMAIL')[0],
        phones: getValues('PHONE'),
      };
    });
  },
};
