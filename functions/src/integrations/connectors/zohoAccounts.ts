import {type z} from 'zod';

import {unwrapList, type OAuthConfig} from '../engine';

const TOP_LEVEL_DOMAINS: Record<string, string> = {us: 'com', eu: 'eu', in: 'in', au: 'com.au'};

/** Returns the origin of a Zoho service, such as "desk.zoho", in the account's data center. */
export function getZohoOrigin(service: string, region: string): string {
  return `https://${service}.${TOP_LEVEL_DOMAINS[region]}`;
}

export function buildZohoOAuthConfig(
  {region, clientId, clientSecret}: Record<'region' | 'clientId' | 'clientSecret', string>,
  scopes: string[],
): OAuthConfig {
  const accountsUrl = `${getZohoOrigin('accounts.zoho', region)}/oauth/v2`;
  return {
    clientId,
    clientSecret,
    // Zoho issues a refresh token only with these two parameters.
    authorizationUrl: `${accountsUrl}/auth?access_type=offline&prompt=consent`,
    tokenUrl: `${accountsUrl}/token`,
    scope: scopes.join(),
    buildTokenHeader: accessToken => ({Authorization: `Zoho-oauthtoken ${accessToken}`}),
  };
}

/** Parses {data: Item[]}. Zoho answers an empty result with status 204 and no body. */
export function unwrapZohoList<Item>(itemSchema: z.ZodType<Item>) {
  return unwrapList('data', itemSchema)
    .nullable()
    .transform(items => items ?? []);
}
