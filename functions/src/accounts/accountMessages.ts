import {randomUUID} from 'node:crypto';

import {noop} from 'es-toolkit';

import {CHALLENGE_LIFETIME_MS, CommandError, getDestinationBlock, MINUTE_MS} from '@domain';

import type {AccountContext, ServerContext} from '../server';
import {requireMethodConfig} from './signInConfig';

const EXPIRY_NOTICE = `It expires in ${CHALLENGE_LIFETIME_MS / MINUTE_MS} minutes.`;

/** Names no workspace, so the message feature ignores these messages' delivery receipts. */
const SMS_CLIENT_REFERENCE = 'signInCode';

export function sendCodeMail({mailer}: ServerContext, email: string, code: string): Promise<void> {
  return mailer.sendMail({
    to: email,
    subject: `${code} is your Dialtide code`,
    text: [
      `Enter ${code} in the Dialtide app to sign in. ${EXPIRY_NOTICE}`,
      'Never share this code. If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  });
}

export function assertSmsDestination(context: ServerContext, phone: string): void {
  const {blockedCountries} = requireMethodConfig(context.getSignInConfig(), 'sms');
  const block = getDestinationBlock(phone, blockedCountries);
  if (block) {
    throw new CommandError('signInPhoneBlocked', `phone is refused as a destination: ${block}`);
  }
}

export async function sendCodeSms(
  context: ServerContext,
  phone: string,
  code: string,
): Promise<void> {
  await context.telephony.sendSms({
    commandId: randomUUID(),
    clientReference: SMS_CLIENT_REFERENCE,
    from: requireMethodConfig(context.getSignInConfig(), 'sms').sender,
    to: phone,
    body: `${code} is your Dialtide code. ${EXPIRY_NOTICE} Never share it.`,
  });
}

/** The method is already saved, so a mail failure, which Mailer logs, does not fail the command. */
export async function sendMethodAddedMail(
  {mailer, idToken: {email}}: AccountContext,
  methodName: string,
): Promise<void> {
  if (!email) {
    return;
  }
  const text = [
    `${methodName} can now be used to sign in to your Dialtide account.`,
    'If this wasn’t you, remove it under Settings > Sign-in methods and change your password.',
  ].join('\n\n');
  await mailer
    .sendMail({to: email, subject: 'A sign-in method was added to your account', text})
    .catch(noop);
}
