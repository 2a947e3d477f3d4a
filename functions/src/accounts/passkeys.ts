import type {AuthenticationResponseJSON, RegistrationResponseJSON} from '@simplewebauthn/server';
import {isUndefined, omitBy} from 'es-toolkit';

import {assertBelowLimit, CommandError, MAX_PASSKEY_COUNT} from '@domain';

import {loadDocuments, type CommandHandler, type ServerContext} from '../server';
import {getAccountCollection, getHashedRef, type Passkey} from './accountDocuments';
import {sendMethodAddedMail} from './accountMessages';
import {findAccount, issueCustomToken, queryPasskeys, requireRecentSignIn} from './authAccounts';
import {consumeChallenge, storeChallenge} from './challenges';
import {requireMethodConfig} from './signInConfig';

/** Loaded on first use, to keep its certificate parsers out of the live-call functions' start-up. */
const loadWebAuthn = () => import('@simplewebauthn/server');

function getRelyingParty(context: ServerContext) {
  return requireMethodConfig(context.getSignInConfig(), 'passkeys');
}

function getExpectedValues(context: ServerContext, challenge: string) {
  const {domain, origins} = getRelyingParty(context);
  return {expectedChallenge: challenge, expectedRPID: domain, expectedOrigin: origins};
}

/** The callable protocol turns undefined into null, which WebAuthn clients reject. */
function serializeOptions(options: object): Record<string, unknown> {
  return omitBy({...options}, isUndefined);
}

function throwPasskeyRefused(reason: unknown): never {
  throw new CommandError('passkeyRefused', `credential was refused: ${String(reason)}`);
}

function assertBelowPasskeyLimit({length}: Passkey[]): void {
  assertBelowLimit('passkeyLimitReached', length, MAX_PASSKEY_COUNT);
}

export const startPasskeyRegistration: CommandHandler<
  'startPasskeyRegistration'
> = async context => {
  const email = requireRecentSignIn(context);
  const userId = context.idToken.uid;
  const passkeys = await loadDocuments(queryPasskeys(context, userId));
  assertBelowPasskeyLimit(passkeys);

  const {generateRegistrationOptions} = await loadWebAuthn();
  const options = await generateRegistrationOptions({
    rpName: 'Dialtide',
    rpID: getRelyingParty(context).domain,
    userID: new Uint8Array(Buffer.from(userId)),
    userName: email,
    userDisplayName: email,
    excludeCredentials: passkeys.map(({credentialId}) => ({id: credentialId})),
    authenticatorSelection: {residentKey: 'required', userVerification: 'required'},
  });
  const requestId = await storeChallenge(context, {
    purpose: 'passkeyRegistration',
    challenge: options.challenge,
    userId,
  });
  return {requestId, options: serializeOptions(options)};
};

export const finishPasskeyRegistration: CommandHandler<'finishPasskeyRegistration'> = async (
  context,
  {requestId, credential, name},
) => {
  const {challenge, userId} = await consumeChallenge(context, 'passkeyRegistration', requestId);
  if (userId !== context.idToken.uid) {
    throwPasskeyRefused('the challenge belongs to another account');
  }
  assertBelowPasskeyLimit(await loadDocuments(queryPasskeys(context, userId)));

  const {verifyRegistrationResponse} = await loadWebAuthn();
  const {registrationInfo} = await verifyRegistrationResponse({
    ...getExpectedValues(context, challenge),
    response: credential as unknown as RegistrationResponseJSON,
  }).catch(throwPasskeyRefused);
  if (!registrationInfo) {
    throwPasskeyRefused('the attestation is invalid');
  }

  const {id: credentialId, publicKey, counter} = registrationInfo.credential;
  const passkeyRef = getHashedRef(context.firestore, 'passkeys', credentialId);
  // The client chooses credentialId, so create keeps it from replacing another account's passkey.
  await passkeyRef.create({
    id: passkeyRef.id,
    userId,
    name,
    credentialId,
    publicKey: Buffer.from(publicKey).toString('base64url'),
    counter,
    createdAt: context.clock.now(),
    lastUsedAt: null,
  });
  await sendMethodAddedMail(context, 'A new passkey');
};

export const removePasskey: CommandHandler<'removePasskey'> = async (context, {passkeyId}) => {
  requireRecentSignIn(context);
  const snapshot = await getAccountCollection(context.firestore, 'passkeys').doc(passkeyId).get();
  if (snapshot.data()?.userId === context.idToken.uid) {
    await snapshot.ref.delete();
  }
};

export const startPasskeySignIn: CommandHandler<'startPasskeySignIn'> = async context => {
  const {generateAuthenticationOptions} = await loadWebAuthn();
  const options = await generateAuthenticationOptions({
    rpID: getRelyingParty(context).domain,
    userVerification: 'required',
  });
  const {challenge} = options;
  const requestId = await storeChallenge(context, {purpose: 'passkeySignIn', challenge});
  return {requestId, options: serializeOptions(options)};
};

export const finishPasskeySignIn: CommandHandler<'finishPasskeySignIn'> = async (
  context,
  {requestId, credential},
) => {
  const {challenge} = await consumeChallenge(context, 'passkeySignIn', requestId);
  const snapshot = await getHashedRef(context.firestore, 'passkeys', String(credential.id)).get();
  const passkey = snapshot.data();
  const account = passkey && (await findAccount(context.auth.getUser(passkey.userId)));
  if (!passkey || !account) {
    throw new CommandError('passkeyNotRegistered', 'credential.id belongs to no account');
  }

  const {verifyAuthenticationResponse} = await loadWebAuthn();
  const {verified, authenticationInfo} = await verifyAuthenticationResponse({
    ...getExpectedValues(context, challenge),
    response: credential as unknown as AuthenticationResponseJSON,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
      counter: passkey.counter,
    },
  }).catch(throwPasskeyRefused);
  if (!verified) {
    throwPasskeyRefused('the signature is invalid');
  }
  await snapshot.ref.update({
    counter: authenticationInfo.newCounter,
    lastUsedAt: context.clock.now(),
  });
  return issueCustomToken(context, account);
};
