import {delay} from 'es-toolkit';
import type {UserRecord} from 'firebase-admin/auth';

import {CommandError, SECOND_MS} from '@domain';

import type {CommandHandler, ServerContext} from '../server';
import type {CodeSubject} from './accountDocuments';
import {assertSmsDestination, sendCodeMail, sendCodeSms} from './accountMessages';
import {claimAccountByEmail, findAccount, issueCustomToken} from './authAccounts';
import {consumeCode, issueCode} from './oneTimeCodes';
import {consumeCodeLimits} from './rateLimits';

/** Covers the carrier's latency, which would otherwise reveal that a message was sent. */
const MIN_SMS_RESPONSE_DURATION_MS = SECOND_MS;

export const sendEmailCode: CommandHandler<'sendEmailCode'> = async (context, {email}) => {
  await consumeCodeLimits(context, email);
  const {requestId, code} = await issueCode(context, {purpose: 'emailSignIn', email});
  await sendCodeMail(context, email, code);
  return {requestId};
};

async function sendCodeIfRegistered(context: ServerContext, phone: string, code: string) {
  if (await findAccount(context.auth.getUserByPhoneNumber(phone))) {
    // Reporting a carrier failure to the caller would reveal that the number has an account.
    await sendCodeSms(context, phone, code).catch(error =>
      context.logger.error('sendSms failed for a sign-in code', error),
    );
  }
}

export const sendSmsCode: CommandHandler<'sendSmsCode'> = async (context, {phone}) => {
  assertSmsDestination(context, phone);
  await consumeCodeLimits(context, phone);
  const {requestId, code} = await issueCode(context, {purpose: 'smsSignIn', phone});
  await Promise.all([
    sendCodeIfRegistered(context, phone, code),
    delay(MIN_SMS_RESPONSE_DURATION_MS),
  ]);
  return {requestId};
};

async function resolveAccount(
  context: ServerContext,
  subject: CodeSubject,
): Promise<UserRecord | null> {
  switch (subject.purpose) {
    case 'emailSignIn':
      return claimAccountByEmail(context, subject.email);
    case 'smsSignIn':
      return findAccount(context.auth.getUserByPhoneNumber(subject.phone));
    case 'phoneVerification':
      return null;
  }
}

export const finishCodeSignIn: CommandHandler<'finishCodeSignIn'> = async (context, answer) => {
  const subject = await consumeCode(context, answer);
  const account = await resolveAccount(context, subject);
  if (!account) {
    throw new CommandError('codeExpired', `The ${subject.purpose} code signs in no account`);
  }
  return issueCustomToken(context, account);
};
