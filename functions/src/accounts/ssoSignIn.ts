import * as openId from 'openid-client';
import {z} from 'zod';

import {CommandError, emailSchema, nameSchema} from '@domain';

import type {CommandHandler, ServerContext} from '../server';
import type {Challenge} from './accountDocuments';
import {claimAccountByEmail, issueCustomToken} from './authAccounts';
import {consumeChallenge, storeChallenge} from './challenges';
import {findSsoProvider, type SsoProvider} from './signInConfig';

const REQUEST_TIMEOUT_SECONDS = 10;

/** Entra sends xms_edov ("email domain owner verified") in place of email_verified. */
const verifiedIdentitySchema = z
  .looseObject({email: emailSchema, name: nameSchema.optional().catch(undefined)})
  .refine(claims => claims.email_verified === true || claims.xms_edov === true);

function requireProvider(context: ServerContext, email: string): SsoProvider {
  const provider = findSsoProvider(context.getSignInConfig().ssoProviders, email);
  if (!provider) {
    throw new CommandError('ssoNotConfigured', 'No SSO provider lists the domain of email');
  }
  return provider;
}

async function discoverProvider({logger}: ServerContext, provider: SsoProvider) {
  const {issuer, clientId, clientSecret, discoveryOptions} = provider;
  try {
    return await openId.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      timeout: REQUEST_TIMEOUT_SECONDS,
      ...discoveryOptions,
    });
  } catch (error) {
    logger.error(`OpenID discovery failed for issuer ${issuer}`, error);
    throw new CommandError('ssoUnavailable', 'OpenID discovery failed');
  }
}

export const startSsoSignIn: CommandHandler<'startSsoSignIn'> = async (context, {email}) => {
  const provider = requireProvider(context, email);
  const state = openId.randomState();
  const nonce = openId.randomNonce();
  const codeVerifier = openId.randomPKCECodeVerifier();
  const requestId = await storeChallenge(context, {
    purpose: 'sso',
    email,
    state,
    nonce,
    codeVerifier,
  });
  const authorizationUrl = openId.buildAuthorizationUrl(await discoverProvider(context, provider), {
    redirect_uri: provider.redirectUrl,
    scope: 'openid email profile',
    login_hint: email,
    state,
    nonce,
    code_challenge: await openId.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  return {requestId, authorizationUrl: authorizationUrl.href, redirectUrl: provider.redirectUrl};
};

/** Exchanges the authorization code. Returns undefined unless the provider verified the email. */
async function fetchVerifiedIdentity(
  configuration: openId.Configuration,
  callbackUrl: URL,
  {state, nonce, codeVerifier}: Extract<Challenge, {purpose: 'sso'}>,
) {
  const tokens = await openId.authorizationCodeGrant(configuration, callbackUrl, {
    expectedState: state,
    expectedNonce: nonce,
    pkceCodeVerifier: codeVerifier,
  });
  // With expectedNonce, a response without an ID token has already been rejected.
  const claims = tokens.claims() as openId.IDToken;
  const identity = verifiedIdentitySchema.safeParse(claims).data;
  if (identity) {
    return identity;
  }
  // In the code flow, a provider may return the email claims from its UserInfo endpoint only.
  const userInfo = await openId.fetchUserInfo(configuration, tokens.access_token, claims.sub);
  return verifiedIdentitySchema.safeParse(userInfo).data;
}

export const finishSsoSignIn: CommandHandler<'finishSsoSignIn'> = async (context, input) => {
  const challenge = await consumeChallenge(context, 'sso', input.requestId);
  const provider = requireProvider(context, challenge.email);
  const configuration = await discoverProvider(context, provider);
  const callbackUrl = new URL(new URL(input.callbackUrl).search, provider.redirectUrl);

  const identity = await fetchVerifiedIdentity(configuration, callbackUrl, challenge).catch(
    (error: unknown) => {
      // The error object itself can hold tokens.
      context.logger.warn(`Code exchange failed for issuer ${provider.issuer}`, String(error));
      throw new CommandError('ssoRefused', 'The authorization response was refused');
    },
  );
  if (!identity || !findSsoProvider([provider], identity.email)) {
    throw new CommandError(
      'ssoEmailRefused',
      'email is unverified or outside the provider domains',
    );
  }
  const account = await claimAccountByEmail(context, identity.email, identity.name);
  return issueCustomToken(context, account);
};
