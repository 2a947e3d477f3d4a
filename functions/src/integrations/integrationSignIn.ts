import {randomBytes} from 'node:crypto';

import {CommandError, MINUTE_MS, type CrmSystem, type CrmValues} from '@domain';

import {getCollection, scheduleTimer, type CommandHandler, type DocumentHandler} from '../server';
import {establishConnection, parseCrmValues} from './connectIntegration';
import {getConnector} from './connectors';
import {buildAuthorizationUrl, exchangeAuthorizationCode, type OAuthConfig} from './engine';

const SIGN_IN_TIMEOUT_MS = 15 * MINUTE_MS;

function getOAuthConfig(system: CrmSystem, values: CrmValues): OAuthConfig {
  const {oauth} = getConnector(system).configureApi(values);
  if (!oauth) {
    throw new Error(`Connector ${system} has no oauth configuration`);
  }
  return oauth;
}

export const startIntegrationSignIn: CommandHandler<'startIntegrationSignIn'> = async (
  context,
  input,
) => {
  const {system} = input;
  const authorization = {
    values: parseCrmValues(system, input.values, {isSignIn: true}),
    userId: context.member.id,
    state: randomBytes(32).toString('base64url'),
    codeVerifier: randomBytes(32).toString('base64url'),
    expiresAt: context.clock.now() + SIGN_IN_TIMEOUT_MS,
  };
  const authorizationUrl = context.crmTransport.resolvePageUrl(
    buildAuthorizationUrl(getOAuthConfig(system, authorization.values), authorization),
  );
  if (!authorizationUrl) {
    throw new CommandError(
      'crmAddressBlocked',
      `The authorization URL of ${system} is not allowed`,
    );
  }
  await getCollection(context, 'integrationAuthorizations').doc(system).set(authorization);
  await scheduleTimer(context, {
    name: 'expireIntegrationSignIn',
    workload: 'bulk',
    documentId: system,
    runAt: authorization.expiresAt,
  });
  return {authorizationUrl};
};

export const finishIntegrationSignIn: CommandHandler<'finishIntegrationSignIn'> = async (
  context,
  {system, redirectUrl},
) => {
  const {searchParams} = new URL(redirectUrl);
  const reference = getCollection(context, 'integrationAuthorizations').doc(system);
  const authorization = (await reference.get()).data();
  if (
    authorization?.userId !== context.member.id ||
    authorization.state !== searchParams.get('state') ||
    authorization.expiresAt <= context.clock.now()
  ) {
    throw new CommandError(
      'crmSignInExpired',
      `No sign-in to ${system} matches the state parameter`,
    );
  }
  await reference.delete();

  const code = searchParams.get('code');
  if (!code) {
    throw new CommandError('crmSignInDenied', `Sign-in to ${system} returned no code parameter`);
  }
  const {values, codeVerifier} = authorization;
  const token = await exchangeAuthorizationCode(context, getOAuthConfig(system, values), {
    code,
    codeVerifier,
  });
  await establishConnection(context, system, values, token);
};

/** Deletes an abandoned sign-in, which holds the client secret. */
export const expireIntegrationSignIn: DocumentHandler = async (context, system) => {
  const snapshot = await getCollection(context, 'integrationAuthorizations').doc(system).get();
  const authorization = snapshot.data();
  if (authorization && authorization.expiresAt <= context.clock.now()) {
    await snapshot.ref.delete({lastUpdateTime: snapshot.updateTime});
  }
};
