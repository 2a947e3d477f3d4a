import type {CreateRequest} from 'firebase-admin/auth';

import {SECOND_MS} from '@domain';
import type {SignInConfig} from '@functions/accounts/signInConfig';

import {buildDevConfig} from '../../devConfig';
import {buildDevSignInConfig} from '../../functions/devSignInConfig';
import {extractCode} from '../../mail/oneTimeCodes';
import {createTestContext} from '../createTestContext';

/** Returns the uid that a custom token signs in. */
export function getTokenUserId({customToken}: {customToken: string}): string {
  return JSON.parse(Buffer.from(customToken.split('.')[1]!, 'base64url').toString()).uid;
}

export async function createAccountTestContext(configOverrides: Partial<SignInConfig> = {}) {
  const signInConfig = {...buildDevSignInConfig(buildDevConfig()), ...configOverrides};
  const context = await createTestContext({dependencies: {getSignInConfig: () => signInConfig}});

  /** Creates the account {uid}@northwind.example and returns the claims of a sign-in made now. */
  async function addAccount(uid: string, properties: CreateRequest = {}) {
    const email = `${uid}@northwind.example`;
    const account = await context.auth.createUser({uid, email, emailVerified: true, ...properties});
    const authTimeSeconds = context.clock.now() / SECOND_MS;
    return {uid, email, email_verified: account.emailVerified, auth_time: authTimeSeconds};
  }

  async function requestEmailCode(email: string) {
    const {requestId} = await context.runCommand(null, 'sendEmailCode', {email});
    const [mail] = await context.mailer.listMail(email);
    return {requestId, code: extractCode(mail!.text)};
  }

  function readSmsCode(phone: string): string {
    return extractCode(context.telephony.control.listMessages({phone}).at(-1)!.body);
  }

  return {...context, addAccount, requestEmailCode, readSmsCode};
}

export type AccountTestContext = Awaited<ReturnType<typeof createAccountTestContext>>;
