import {buildCrmValuesSchema} from './crmValues';

function parseSiteUrl(siteUrl: string) {
  return buildCrmValuesSchema('espoCrm').safeParse({siteUrl, apiKey: 'key'});
}

function parseSubdomain(subdomain: string) {
  return buildCrmValuesSchema('chargebee').safeParse({subdomain, apiKey: 'key'});
}

it.each([
  ['crm.acme.example', 'https://crm.acme.example'],
  [' https://acme.example/crm/ ', 'https://acme.example/crm'],
  ['https://acme.example:8443/#Contact', 'https://acme.example:8443'],
])('normalizes the address "%s"', (siteUrl, expected) => {
  expect(parseSiteUrl(siteUrl).data?.siteUrl).toBe(expected);
});

it.each([
  'http://acme.example',
  'https://localhost',
  'https://127.0.0.1',
  'https://alex:secret@acme.example',
])('refuses the address "%s"', siteUrl => {
  expect(parseSiteUrl(siteUrl).error?.issues[0]?.message).toBe('crmAddressBlocked');
});

it.each(['acme', 'Acme.chargebee.com', 'https://acme.chargebee.com/d/customers'])(
  'reads the subdomain from "%s"',
  subdomain => {
    expect(parseSubdomain(subdomain).data?.subdomain).toBe('acme');
  },
);

it('refuses a custom domain instead of taking its first label as the subdomain', () => {
  expect(parseSubdomain('support.acme.example').error?.issues[0]?.message).toBe(
    'crmInvalidSubdomain',
  );
});

it('trims a pasted token and refuses one with an inner line break', () => {
  const schema = buildCrmValuesSchema('hubspot');

  expect(schema.parse({accessToken: ' pat-1\n'})).toEqual({accessToken: 'pat-1'});
  expect(schema.safeParse({accessToken: 'pat\n-1'}).success).toBe(false);
});

it('refuses an account id that would change the request path', () => {
  const result = buildCrmValuesSchema('moneybird').safeParse({
    accountId: '1/../2',
    accessToken: 'token',
  });

  expect(result.error?.issues[0]?.message).toBe('crmInvalidValue');
});

it('refuses a region that the system does not have', () => {
  expect(
    buildCrmValuesSchema('intercom').safeParse({region: 'in', accessToken: 'token'}).success,
  ).toBe(false);
});
