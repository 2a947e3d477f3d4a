import {createHash} from 'node:crypto';

import {z} from 'zod';

import {CRM_REDIRECT_URL, SECOND_MS, type OAuthToken} from '@domain';

import {buildBasicHeader} from './authHeaders';
import type {OAuthConfig} from './Connector';
import type {CrmScope} from './CrmApi';
import {CrmError} from './CrmError';
import type {CrmRequest} from './CrmTransport';
import {AUTH_RETRY_DELAY_MS, parseResponse} from './responses';

/** Separate from the operation's timeout, whose abort could discard a rotated refresh token. */
export const TOKEN_REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

const tokenResponseSchema = z.union([
  z.object({
    access_token: z.string(),
    refresh_token: z.string().nullish(),
    expires_in: z.coerce.number().nullish(),
  }),
  // Zoho reports a refused grant with status 200.
  z.object({error: z.string()}).transform(() => null),
]);

export function buildAuthorizationUrl(
  {authorizationUrl = '', clientId, scope}: OAuthConfig,
  {state, codeVerifier}: {state: string; codeVerifier: string},
): string {
  const url = new URL(authorizationUrl);
  const parameters = {
    response_type: 'code',
    client_id: clientId,
    redirect_uri: CRM_REDIRECT_URL,
    ...(scope && {scope}),
    state,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  };
  Object.entries(parameters).forEach(([name, value]) => url.searchParams.set(name, value));
  return url.href;
}

function buildTokenRequest(oauth: OAuthConfig, grant: Record<string, string>): CrmRequest {
  const {tokenUrl, clientId, clientSecret, tokenRequestStyle} = oauth;
  const usesBasicHeader = tokenRequestStyle === 'basicHeader';
  const usesJsonBody = tokenRequestStyle === 'jsonBody';
  const fields = usesBasicHeader
    ? grant
    : {...grant, client_id: clientId, client_secret: clientSecret};
  return {
    method: 'POST',
    url: tokenUrl,
    headers: {
      Accept: 'application/json',
      'Content-Type': usesJsonBody ? 'application/json' : 'application/x-www-form-urlencoded',
      ...(usesBasicHeader && buildBasicHeader(clientId, clientSecret)),
    },
    body: usesJsonBody ? JSON.stringify(fields) : new URLSearchParams(fields).toString(),
  };
}

async function requestToken(
  {crmTransport, clock}: CrmScope,
  oauth: OAuthConfig,
  grant: Record<string, string>,
): Promise<OAuthToken> {
  const requestName = `Token request with grant_type=${grant.grant_type}`;
  const signal = AbortSignal.timeout(TOKEN_REQUEST_TIMEOUT_MS);
  const response = await crmTransport.sendRequest(buildTokenRequest(oauth, grant), signal);
  const token =
    response.status === 400
      ? null
      : parseResponse(response, tokenResponseSchema, requestName, clock.now());
  if (!token) {
    throw new CrmError('crmAuthFailed', `${requestName} was refused`, AUTH_RETRY_DELAY_MS);
  }
  return {
    accessToken: token.access_token,
    refreshToken: token.refresh_token ?? grant.refresh_token ?? null,
    expiresAt: token.expires_in ? clock.now() + token.expires_in * SECOND_MS : null,
  };
}

export function exchangeAuthorizationCode(
  scope: CrmScope,
  oauth: OAuthConfig,
  {code, codeVerifier}: {code: string; codeVerifier: string},
): Promise<OAuthToken> {
  return requestToken(scope, oauth, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: CRM_REDIRECT_URL,
    code_verifier: codeVerifier,
  });
}

/** Uses the refresh token for the authorization code grant, else the client's own credentials. */
export async function renewToken(
  scope: CrmScope,
  oauth: OAuthConfig,
  token: OAuthToken | null,
): Promise<OAuthToken> {
  if (!oauth.authorizationUrl) {
    const grant = {grant_type: 'client_credentials', ...(oauth.scope && {scope: oauth.scope})};
    return requestToken(scope, oauth, grant);
  }
  if (!token?.refreshToken) {
    const message = 'The access token is no longer valid and refreshToken is null';
    throw new CrmError('crmAuthFailed', message, AUTH_RETRY_DELAY_MS);
  }
  return requestToken(scope, oauth, {
    grant_type: 'refresh_token',
    refresh_token: token.refreshToken,
  });
}
