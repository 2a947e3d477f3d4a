import {z} from 'zod';

import {defineCommand} from '../api/defineCommand';
import {emailSchema, idSchema, nameSchema} from '../common';
import {oneTimeCodeSchema, signInPhoneSchema, type SignInMethods} from './credentials';

/** requestId is a secret that binds the second step to the device that ran the first. */
const requestSchema = z.object({requestId: idSchema});
const codeAnswerSchema = requestSchema.extend({code: oneTimeCodeSchema});
const customTokenSchema = z.object({customToken: z.string()});

const webAuthnJsonSchema = z.record(z.string(), z.unknown());
const passkeyRequestSchema = requestSchema.extend({options: webAuthnJsonSchema});
const passkeyAnswerSchema = requestSchema.extend({credential: webAuthnJsonSchema});

const emailInputSchema = z.object({email: emailSchema});
const phoneInputSchema = z.object({phone: signInPhoneSchema});

export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

export const accountCommands = {
  sendEmailCode: defineCommand({access: 'public', input: emailInputSchema, output: requestSchema}),
  /** Replies in the same way whether or not an account has the number. */
  sendSmsCode: defineCommand({access: 'public', input: phoneInputSchema, output: requestSchema}),
  finishCodeSignIn: defineCommand({
    access: 'public',
    input: codeAnswerSchema,
    output: customTokenSchema,
  }),

  startSsoSignIn: defineCommand({
    access: 'public',
    input: emailInputSchema,
    output: requestSchema.extend({authorizationUrl: z.string(), redirectUrl: z.string()}),
  }),
  finishSsoSignIn: defineCommand({
    access: 'public',
    input: requestSchema.extend({callbackUrl: z.url()}),
    output: customTokenSchema,
  }),

  startPasskeySignIn: defineCommand({
    access: 'public',
    input: z.object({}),
    output: passkeyRequestSchema,
  }),
  finishPasskeySignIn: defineCommand({
    access: 'public',
    input: passkeyAnswerSchema,
    output: customTokenSchema,
  }),

  getSignInMethods: defineCommand({
    access: 'signedIn',
    input: z.object({}),
    output: z.custom<SignInMethods>(),
  }),
  startPhoneVerification: defineCommand({
    access: 'signedIn',
    input: phoneInputSchema,
    output: requestSchema,
  }),
  finishPhoneVerification: defineCommand({access: 'signedIn', input: codeAnswerSchema}),
  removeSignInPhone: defineCommand({access: 'signedIn', input: z.object({})}),
  startPasskeyRegistration: defineCommand({
    access: 'signedIn',
    input: z.object({}),
    output: passkeyRequestSchema,
  }),
  finishPasskeyRegistration: defineCommand({
    access: 'signedIn',
    input: passkeyAnswerSchema.extend({name: nameSchema}),
  }),
  removePasskey: defineCommand({access: 'signedIn', input: z.object({passkeyId: idSchema})}),
  deleteAccount: defineCommand({access: 'signedIn', input: z.object({}), workload: 'bulk'}),
};

export type AccountErrorCode =
  | 'accountDisabled'
  | 'codeExpired'
  | 'codeIncomplete'
  | 'codeIncorrect'
  | 'mailUnavailable'
  | 'passkeyLimitReached'
  | 'passkeyNotRegistered'
  | 'passkeyRefused'
  | 'recentSignInRequired'
  | 'signInExpired'
  | 'signInMethodUnavailable'
  | 'signInPhoneBlocked'
  | 'signInRateLimited'
  | 'signInRateLimitedToday'
  | 'ssoEmailRefused'
  | 'ssoNotConfigured'
  | 'ssoRefused'
  | 'ssoUnavailable';
