import {CommandError, formatPhone} from '@domain';

import type {CommandHandler} from '../server';
import {assertSmsDestination, sendCodeSms, sendMethodAddedMail} from './accountMessages';
import {findAccount, requireRecentSignIn} from './authAccounts';
import {consumeCode, issueCode} from './oneTimeCodes';
import {consumeCodeLimits, consumeRateLimit} from './rateLimits';
import {requireMethodConfig} from './signInConfig';

export const startPhoneVerification: CommandHandler<'startPhoneVerification'> = async (
  context,
  {phone},
) => {
  requireRecentSignIn(context);
  assertSmsDestination(context, phone);
  const userId = context.idToken.uid;
  const {sender} = requireMethodConfig(context.getSignInConfig(), 'sms');
  await consumeCodeLimits(context, phone);
  await consumeRateLimit(context, 'phoneVerificationsPerAccount', userId);
  await consumeRateLimit(context, 'phoneVerificationsPerSender', sender);

  const {requestId, code} = await issueCode(context, {purpose: 'phoneVerification', phone, userId});
  await sendCodeSms(context, phone, code);
  return {requestId};
};

export const finishPhoneVerification: CommandHandler<'finishPhoneVerification'> = async (
  context,
  answer,
) => {
  const {auth, idToken} = context;
  const subject = await consumeCode(context, answer);
  if (subject.purpose !== 'phoneVerification' || subject.userId !== idToken.uid) {
    throw new CommandError('codeExpired', `The code verifies no number of account ${idToken.uid}`);
  }
  // Carriers reassign numbers, so a number belongs to the account that proved it last.
  const previousOwner = await findAccount(auth.getUserByPhoneNumber(subject.phone));
  if (previousOwner) {
    await auth.updateUser(previousOwner.uid, {phoneNumber: null});
  }
  await auth.updateUser(idToken.uid, {phoneNumber: subject.phone});
  await sendMethodAddedMail(context, `The number ${formatPhone(subject.phone)}`);
};

export const removeSignInPhone: CommandHandler<'removeSignInPhone'> = async context => {
  requireRecentSignIn(context);
  await context.auth.updateUser(context.idToken.uid, {phoneNumber: null});
};
