import {generateKeyPairSync, randomUUID} from 'node:crypto';

import {startCase} from 'es-toolkit';
import express from 'express';
import type {Configuration, InteractionResults, Provider} from 'oidc-provider';

import {buildDevSsoClient} from './devSsoClient';
import {CALLBACK_PAGE, renderLoginPage} from './providerPages';

const LIFETIME_SECONDS = 600;
const UNVERIFIED_PREFIX = 'unverified:';

export interface LoginForm {
  email: string;
  /** Non-empty if the checkbox is checked. */
  isVerified?: string;
  decision: 'allow' | 'deny';
}

function buildClaims(accountId: string) {
  const email = accountId.replace(UNVERIFIED_PREFIX, '');
  const name = startCase(email.slice(0, email.indexOf('@')));
  return {sub: accountId, email, email_verified: email === accountId, name};
}

function buildConfiguration(issuer: string): Configuration {
  const {clientId, clientSecret, redirectUrl} = buildDevSsoClient(issuer);
  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  const artifactNames = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
  return {
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uris: [redirectUrl],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: {email: ['email', 'email_verified'], profile: ['name']},
    cookies: {keys: [randomUUID()]},
    features: {devInteractions: {enabled: false}},
    findAccount: (_context, accountId) => ({accountId, claims: () => buildClaims(accountId)}),
    jwks: {keys: [privateKey.export({format: 'jwk'})]},
    pkce: {required: () => true},
    ttl: Object.fromEntries(artifactNames.map(name => [name, LIFETIME_SECONDS])),
  };
}

async function resolveLogin(provider: Provider, form: LoginForm): Promise<InteractionResults> {
  if (form.decision === 'deny') {
    return {error: 'access_denied'};
  }
  const accountId = form.isVerified ? form.email : UNVERIFIED_PREFIX + form.email;
  const {clientId} = buildDevSsoClient(provider.issuer);
  const grant = new provider.Grant({accountId, clientId});
  grant.addOIDCScope('openid email profile');
  return {login: {accountId}, consent: {grantId: await grant.save()}};
}

/** Gives the preview's frame the cookie behavior of the phone's incognito web view. */
const prepareAuthorization: express.RequestHandler = (request, response, next) => {
  // A frame keeps cookies only if it has the host name of the page around it.
  if (request.get('referer')?.startsWith('http://localhost:') && request.hostname !== 'localhost') {
    return response.redirect(`http://localhost:${request.socket.localPort}${request.originalUrl}`);
  }
  delete request.headers.cookie;
  next();
};

/** A standard OpenID provider. Phones reach its login page at publicOrigin. */
export async function createProviderApp(issuer: string, publicOrigin = issuer) {
  const oidcProvider = await import('oidc-provider');
  const provider = new oidcProvider.Provider(issuer, buildConfiguration(issuer));
  provider.use(async (context, next) => {
    await next();
    if (context.path === '/.well-known/openid-configuration') {
      Object.assign(context.body as object, {authorization_endpoint: `${publicOrigin}/auth`});
    }
  });

  return express()
    .get('/auth', prepareAuthorization)
    .get('/callback', (_request, response) => response.send(CALLBACK_PAGE))
    .get('/interaction/:id', async (request, response) => {
      const {params} = await provider.interactionDetails(request, response);
      response.send(renderLoginPage(String(params.login_hint)));
    })
    .post('/interaction/:id', express.urlencoded(), async (request, response) =>
      provider.interactionFinished(request, response, await resolveLogin(provider, request.body)),
    )
    .use(provider.callback());
}
