import {z} from 'zod';

import type {CrmField, CrmSystemInfo} from './crmSystemInfo';
import {getCrmSystemInfo, type CrmSystem} from './crmSystems';

/** The web view intercepts this address and never loads it, so no server receives the code. */
export const CRM_REDIRECT_URL = 'https://localhost/dialtide';

const MAX_VALUE_LENGTH = 4000;
const SCHEME_PATTERN = /^[a-z]+:\/\//i;
/** Requires a dotted host name, which excludes IP literals, localhost and embedded credentials. */
const HTTPS_URL_PATTERN = /^https:\/\/([a-z\d-]+\.)+[a-z][a-z\d-]+(:\d{1,4})?(\/[\w.~-]+)*$/i;

const valueSchema = z.string().trim().min(1).max(MAX_VALUE_LENGTH);

const httpsUrlSchema = valueSchema
  .transform(text => (SCHEME_PATTERN.test(text) ? text : `https://${text}`))
  .transform(url => url.replace(/\/?([?#].*)?$/, ''))
  .pipe(z.string().regex(HTTPS_URL_PATTERN, 'crmAddressBlocked'));

/** Accepts "acme" or a pasted "https://acme.{domain}/path". */
function buildSubdomainSchema(domain: string) {
  return valueSchema
    .transform(text => text.toLowerCase().replace(SCHEME_PATTERN, '').replace(/\/.*/, ''))
    .transform(host => (host.endsWith(`.${domain}`) ? host.slice(0, -domain.length - 1) : host))
    .pipe(z.string().regex(/^[a-z\d][a-z\d-]{0,62}$/, 'crmInvalidSubdomain'));
}

function buildFieldSchema(
  field: CrmField,
  {domain = '', regions = []}: CrmSystemInfo,
): z.ZodType<string, string> {
  switch (field) {
    case 'siteUrl':
    case 'webhookUrl':
      return httpsUrlSchema;
    case 'subdomain':
      return buildSubdomainSchema(domain);
    case 'region':
      return z.string().pipe(z.enum(regions));
    case 'accountId':
    case 'tableId':
      // Interpolated into URL paths and host names.
      return valueSchema.regex(/^[\w-]{1,100}$/, 'crmInvalidValue');
    case 'accessToken':
    case 'apiKey':
    case 'email':
      // Sent in request headers.
      return valueSchema.regex(/^[!-~]+$/, 'crmInvalidValue');
    case 'password':
      return z.string().min(1).max(MAX_VALUE_LENGTH);
    default:
      return valueSchema;
  }
}

/** Validates and normalizes the connect form of system, in the app and on the server. */
export function buildCrmValuesSchema(system: CrmSystem) {
  const systemInfo = getCrmSystemInfo(system);
  return z.object(
    Object.fromEntries(
      systemInfo.fields.map(field => [field, buildFieldSchema(field, systemInfo)]),
    ),
  );
}
