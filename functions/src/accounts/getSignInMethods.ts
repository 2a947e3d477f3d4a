import {pick, sortBy} from 'es-toolkit';

import {CommandError} from '@domain';

import {loadDocuments, type CommandHandler} from '../server';
import {findAccount, queryPasskeys} from './authAccounts';
import {findSsoProvider} from './signInConfig';

export const getSignInMethods: CommandHandler<'getSignInMethods'> = async context => {
  const {uid, email = ''} = context.idToken;
  const [account, passkeys] = await Promise.all([
    findAccount(context.auth.getUser(uid)),
    loadDocuments(queryPasskeys(context, uid)),
  ]);
  if (!account) {
    throw new CommandError('unauthenticated', `Account ${uid} does not exist`);
  }
  return {
    hasPassword: account.providerData.some(({providerId}) => providerId === 'password'),
    hasSso: findSsoProvider(context.getSignInConfig().ssoProviders, email) !== undefined,
    phone: account.phoneNumber ?? null,
    passkeys: sortBy(passkeys, ['createdAt']).map(passkey =>
      pick(passkey, ['id', 'name', 'createdAt', 'lastUsedAt']),
    ),
  };
};
