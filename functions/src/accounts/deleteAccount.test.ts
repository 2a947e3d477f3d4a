import {
  createAccountTestContext,
  type AccountTestContext,
} from '@dev/testing/accounts/createAccountTestContext';
import type {TestCaller} from '@dev/testing/createTestContext';
import {MINUTE_MS} from '@domain';

let context: AccountTestContext;
let maya: TestCaller;
let alex: TestCaller;

beforeEach(async () => {
  context = await createAccountTestContext();
  maya = await context.addAccount('maya');
  alex = await context.addAccount('alex');
  await context.workspace.addUser({id: 'maya', role: 'agent'});
  await context.workspace.addUser({id: 'alex', role: 'admin'});
});

it('erases the account, its membership and its passkeys', async () => {
  const passkeyRef = await context.firestore.collection('passkeys').add({userId: 'maya'});

  await context.runCommand(maya, 'deleteAccount', {});

  await expect(context.auth.getUser('maya')).rejects.toMatchObject({code: 'auth/user-not-found'});
  expect(await context.workspace.listDocuments('users')).toMatchObject([{id: 'alex'}]);
  expect((await passkeyRef.get()).exists).toBe(false);
});

it('keeps the account of the last admin', async () => {
  await expect(context.runCommand(alex, 'deleteAccount', {})).rejects.toMatchObject({
    code: 'lastAdmin',
  });

  expect((await context.auth.getUser('alex')).email).toBe('alex@northwind.example');
});

it('requires a sign-in within 5 minutes', async () => {
  await context.advanceClock(5 * MINUTE_MS + 1);

  await expect(context.runCommand(maya, 'deleteAccount', {})).rejects.toMatchObject({
    code: 'recentSignInRequired',
  });
});
