import {
  createAccountTestContext,
  getTokenUserId,
  type AccountTestContext,
} from '@dev/testing/accounts/createAccountTestContext';
import {SoftwareAuthenticator} from '@dev/testing/accounts/SoftwareAuthenticator';
import type {TestCaller} from '@dev/testing/createTestContext';
import {MINUTE_MS} from '@domain';

let context: AccountTestContext;
let maya: TestCaller;
let authenticator: SoftwareAuthenticator;

async function registerPasskey(caller: TestCaller, device = new SoftwareAuthenticator()) {
  const {requestId, options} = await context.runCommand(caller, 'startPasskeyRegistration', {});
  const credential = device.createCredential(options);
  await context.runCommand(caller, 'finishPasskeyRegistration', {
    requestId,
    credential,
    name: 'Pixel 9',
  });
}

async function answerChallenge(device = authenticator) {
  const {requestId, options} = await context.runCommand(null, 'startPasskeySignIn', {});
  return {requestId, credential: device.getCredential(options)};
}

function submitAnswer(answer: Awaited<ReturnType<typeof answerChallenge>>) {
  return context.runCommand(null, 'finishPasskeySignIn', answer);
}

async function listPasskeys() {
  return (await context.runCommand(maya, 'getSignInMethods', {})).passkeys;
}

beforeEach(async () => {
  context = await createAccountTestContext();
  maya = await context.addAccount('maya');
  authenticator = new SoftwareAuthenticator();
  await registerPasskey(maya, authenticator);
});

it('signs in the account that registered the passkey, and records the use', async () => {
  const token = await submitAnswer(await answerChallenge());

  expect(getTokenUserId(token)).toBe('maya');
  expect(await listPasskeys()).toMatchObject([{name: 'Pixel 9', lastUsedAt: context.clock.now()}]);
});

it('accepts a challenge once', async () => {
  const answer = await answerChallenge();
  await submitAnswer(answer);

  await expect(submitAnswer(answer)).rejects.toMatchObject({code: 'signInExpired'});
});

it('refuses a challenge after 10 minutes', async () => {
  const answer = await answerChallenge();

  await context.advanceClock(10 * MINUTE_MS);

  await expect(submitAnswer(answer)).rejects.toMatchObject({code: 'signInExpired'});
});

it('refuses a signature over another challenge', async () => {
  const {credential} = await answerChallenge();
  const {requestId} = await answerChallenge();

  await expect(submitAnswer({requestId, credential})).rejects.toMatchObject({
    code: 'passkeyRefused',
  });
});

it('refuses a signature by another key', async () => {
  const answer = await answerChallenge(new SoftwareAuthenticator(authenticator.credentialId));

  await expect(submitAnswer(answer)).rejects.toMatchObject({code: 'passkeyRefused'});
});

it('refuses another origin', async () => {
  authenticator.origin = 'https://dialtide-login.example';

  await expect(submitAnswer(await answerChallenge())).rejects.toMatchObject({
    code: 'passkeyRefused',
  });
});

it('refuses a removed passkey', async () => {
  const [{id}] = await listPasskeys();

  await context.runCommand(maya, 'removePasskey', {passkeyId: id});

  await expect(submitAnswer(await answerChallenge())).rejects.toMatchObject({
    code: 'passkeyNotRegistered',
  });
});

it('keeps a passkey that another account tries to remove', async () => {
  const [{id}] = await listPasskeys();

  await context.runCommand(await context.addAccount('tom'), 'removePasskey', {passkeyId: id});

  expect(await listPasskeys()).toHaveLength(1);
});

it('keeps a passkey whose credential id another account tries to register', async () => {
  const tom = await context.addAccount('tom');

  await expect(
    registerPasskey(tom, new SoftwareAuthenticator(authenticator.credentialId)),
  ).rejects.toThrow('ALREADY_EXISTS');
  expect(await listPasskeys()).toHaveLength(1);
});

it('requires a sign-in within 5 minutes to register', async () => {
  await context.advanceClock(5 * MINUTE_MS + 1);

  await expect(registerPasskey(maya)).rejects.toMatchObject({code: 'recentSignInRequired'});
});

it('allows ten passkeys for one account', async () => {
  for (let passkeyCount = 1; passkeyCount < 10; passkeyCount += 1) {
    await registerPasskey(maya);
  }

  await expect(registerPasskey(maya)).rejects.toMatchObject({code: 'passkeyLimitReached'});
});
