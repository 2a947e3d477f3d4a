import {allowInsecureRequests} from 'openid-client';

import type {SignInConfig, SsoProvider} from '@functions/accounts/signInConfig';

import type {DevConfig} from '../devConfig';
import {buildDevSsoClient} from '../sso/devSsoClient';

export const DEV_SIGN_IN_SENDER = '+12025550100';

export function buildDevSsoProvider(issuer: string): SsoProvider {
  return {...buildDevSsoClient(issuer), discoveryOptions: {execute: [allowInsecureRequests]}};
}

export function buildDevSignInConfig({ports, urls}: DevConfig): SignInConfig {
  return {
    sms: {sender: DEV_SIGN_IN_SENDER, blockedCountries: []},
    // WebAuthn refuses an IP address as its relying party.
    passkeys: {
      domain: 'localhost',
      origins: [ports.preview, ports.secondPreview].map(port => `http://localhost:${port}`),
    },
    ssoProviders: [buildDevSsoProvider(urls.openIdProvider)],
  };
}
