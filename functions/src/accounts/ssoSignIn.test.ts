import {buildDevSsoProvider} from '@dev/functions/devSignInConfig';
import type {LoginForm} from '@dev/sso/createProviderApp';
import {
  createAccountTestContext,
  getTokenUserId,
  type AccountTestContext,
} from '@dev/testing/accounts/createAccountTestContext';
import {forkOpenIdProvider, submitProviderLogin} from '@dev/testing/accounts/openIdProvider';
import type {CommandInput, CommandOutput} from '@domain';

const EMAIL = 'maya@northwind.example';

let provider: Awaited<ReturnType<typeof forkOpenIdProvider>>;
let context: AccountTestContext;

beforeAll(async () => {
  provider = await forkOpenIdProvider();
});

afterAll(() => provider.stopProcess());

beforeEach(async () => {
  const missingProvider = buildDevSsoProvider(`${provider.issuer}/missing`);
  context = await createAccountTestContext({
    ssoProviders: [
      buildDevSsoProvider(provider.issuer),
      {...missingProvider, domains: ['contoso.example']},
    ],
  });
});

function startSignIn(email = EMAIL) {
  return context.runCommand(null, 'startSsoSignIn', {email});
}

async function authorizeRequest(
  request: CommandOutput<'startSsoSignIn'>,
  form: Partial<LoginForm> = {},
) {
  const callbackUrl = await submitProviderLogin(request, {
    email: EMAIL,
    isVerified: 'on',
    decision: 'allow',
    ...form,
  });
  return {requestId: request.requestId, callbackUrl};
}

function finishSignIn(answer: CommandInput<'finishSsoSignIn'>) {
  return context.runCommand(null, 'finishSsoSignIn', answer);
}

it('signs in the account that has the verified email', async () => {
  await context.addAccount('maya');

  const token = await finishSignIn(await authorizeRequest(await startSignIn()));

  expect(getTokenUserId(token)).toBe('maya');
});

it('creates an account with the name that the provider asserts', async () => {
  await finishSignIn(await authorizeRequest(await startSignIn()));

  expect(await context.auth.getUserByEmail(EMAIL)).toMatchObject({
    displayName: 'Maya',
    emailVerified: true,
  });
});

it('replaces an unverified account', async () => {
  await context.addAccount('maya', {emailVerified: false, password: 'set-by-someone-else'});

  await finishSignIn(await authorizeRequest(await startSignIn()));

  await expect(context.auth.getUser('maya')).rejects.toMatchObject({code: 'auth/user-not-found'});
});

it.each([
  ['maya@harbor.example', 'ssoNotConfigured'],
  ['maya@sub.northwind.example', 'ssoNotConfigured'],
  ['maya@contoso.example', 'ssoUnavailable'],
])('refuses to start for %s with %s', async (email, code) => {
  await expect(startSignIn(email)).rejects.toMatchObject({code});
});

it.each([
  ['an email in the domain of another provider', {email: 'ceo@contoso.example'}, 'ssoEmailRefused'],
  ['an unverified email', {isVerified: ''}, 'ssoEmailRefused'],
  ['a denied request', {decision: 'deny'}, 'ssoRefused'],
] as const)('refuses %s', async (_description, form, code) => {
  const answer = await authorizeRequest(await startSignIn(), form);

  await expect(finishSignIn(answer)).rejects.toMatchObject({code});
});

it.each(['state', 'nonce', 'code_challenge'])('refuses a response to an altered %s', async name => {
  const request = await startSignIn();
  const alteredUrl = new URL(request.authorizationUrl);
  alteredUrl.searchParams.set(name, 'x'.repeat(43));

  const answer = await authorizeRequest({...request, authorizationUrl: alteredUrl.href});

  await expect(finishSignIn(answer)).rejects.toMatchObject({code: 'ssoRefused'});
});

it('accepts a request once', async () => {
  const answer = await authorizeRequest(await startSignIn());
  await finishSignIn(answer);

  await expect(finishSignIn(answer)).rejects.toMatchObject({code: 'signInExpired'});
});
