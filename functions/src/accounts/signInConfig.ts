import type {DiscoveryRequestOptions} from 'openid-client';
import {z} from 'zod';

import {CommandError, countrySchema, e164Schema} from '@domain';

const httpsUrlSchema = z.url({protocol: /^https$/});

const ssoProviderSchema = z.strictObject({
  issuer: httpsUrlSchema,
  clientId: z.string(),
  clientSecret: z.string(),
  redirectUrl: httpsUrlSchema,
  /** The provider may sign in only the addresses in exactly these domains. */
  domains: z.array(z.string().toLowerCase()).min(1),
});

/** The operator's settings. A method without a section is unavailable. */
export const signInConfigSchema = z.strictObject({
  sms: z
    .strictObject({sender: e164Schema, blockedCountries: z.array(countrySchema).default([])})
    .optional(),
  passkeys: z.strictObject({domain: z.string(), origins: z.array(z.string()).min(1)}).optional(),
  ssoProviders: z.array(ssoProviderSchema).default([]),
});

export interface SsoProvider extends z.infer<typeof ssoProviderSchema> {
  discoveryOptions?: DiscoveryRequestOptions;
}

export interface SignInConfig extends z.infer<typeof signInConfigSchema> {
  ssoProviders: SsoProvider[];
}

export function requireMethodConfig<Method extends 'sms' | 'passkeys'>(
  config: SignInConfig,
  method: Method,
): NonNullable<SignInConfig[Method]> {
  const methodConfig = config[method];
  if (!methodConfig) {
    throw new CommandError('signInMethodUnavailable', `SIGN_IN_CONFIG has no ${method} section`);
  }
  return methodConfig;
}

export function findSsoProvider(providers: SsoProvider[], email: string): SsoProvider | undefined {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  return providers.find(({domains}) => domains.includes(domain));
}
