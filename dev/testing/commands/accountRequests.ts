import type {RequestContext, RequestTable} from './createRequestContext';
import {extractCode} from '../../mail/oneTimeCodes';
import {submitProviderLogin} from '../accounts/openIdProvider';
import {SoftwareAuthenticator} from '../accounts/SoftwareAuthenticator';

async function prepareAccountRequest({addAccount}: RequestContext) {
  return {caller: await addAccount(), input: {}};
}

async function prepareEmailRequest({addAccount}: RequestContext) {
  return {caller: null, input: {email: (await addAccount()).email}};
}

async function preparePasskeyRegistration({addAccount, runCommand}: RequestContext) {
  const caller = await addAccount();
  const authenticator = new SoftwareAuthenticator();
  const {requestId, options} = await runCommand(caller, 'startPasskeyRegistration', {});
  const input = {requestId, name: 'Phone', credential: authenticator.createCredential(options)};
  return {caller, input, authenticator};
}

async function registerPasskey(context: RequestContext) {
  const registration = await preparePasskeyRegistration(context);
  await context.runCommand(registration.caller, 'finishPasskeyRegistration', registration.input);
  return registration;
}

export const accountRequests = {
  sendEmailCode: prepareEmailRequest,
  async sendSmsCode({addAccount, createPhone}) {
    const phone = createPhone();
    await addAccount(phone);
    return {caller: null, input: {phone}};
  },
  async finishCodeSignIn({addAccount, runCommand, mailer}) {
    const {email} = await addAccount();
    const {requestId} = await runCommand(null, 'sendEmailCode', {email});
    const [mail] = await mailer.listMail(email);
    return {caller: null, input: {requestId, code: extractCode(mail!.text)}};
  },
  startSsoSignIn: prepareEmailRequest,
  async finishSsoSignIn({addAccount, runCommand}) {
    const {email} = await addAccount();
    const request = await runCommand(null, 'startSsoSignIn', {email});
    const callbackUrl = await submitProviderLogin(request, {
      email,
      isVerified: 'on',
      decision: 'allow',
    });
    return {caller: null, input: {requestId: request.requestId, callbackUrl}};
  },
  startPasskeySignIn: async () => ({caller: null, input: {}}),
  async finishPasskeySignIn(context) {
    const {authenticator} = await registerPasskey(context);
    const {requestId, options} = await context.runCommand(null, 'startPasskeySignIn', {});
    return {caller: null, input: {requestId, credential: authenticator.getCredential(options)}};
  },
  getSignInMethods: prepareAccountRequest,
  startPhoneVerification: async ({addAccount, createPhone}) => ({
    caller: await addAccount(),
    input: {phone: createPhone()},
  }),
  async finishPhoneVerification({addAccount, createPhone, runCommand, carrier}) {
    const caller = await addAccount();
    const phone = createPhone();
    const {requestId} = await runCommand(caller, 'startPhoneVerification', {phone});
    return {caller, input: {requestId, code: extractCode(carrier.listMessages({phone})[0]!.body)}};
  },
  removeSignInPhone: prepareAccountRequest,
  startPasskeyRegistration: prepareAccountRequest,
  finishPasskeyRegistration: preparePasskeyRegistration,
  async removePasskey(context) {
    const {caller} = await registerPasskey(context);
    const {passkeys} = await context.runCommand(caller, 'getSignInMethods', {});
    return {caller, input: {passkeyId: passkeys[0]!.id}};
  },
  async deleteAccount({addAccount, workspace}) {
    const caller = await addAccount();
    await workspace.addUser({id: caller.uid});
    return {caller, input: {}};
  },
} satisfies Partial<RequestTable>;
