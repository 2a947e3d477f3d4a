import {range} from 'es-toolkit';

import {buildIncorrectCode} from '@dev/mail/oneTimeCodes';
import {
  createAccountTestContext,
  type AccountTestContext,
} from '@dev/testing/accounts/createAccountTestContext';
import type {TestCaller} from '@dev/testing/createTestContext';
import {MINUTE_MS} from '@domain';

const PHONE = '+14155550123';

let context: AccountTestContext;

beforeEach(async () => {
  context = await createAccountTestContext();
});

async function startVerification(caller: TestCaller, phone = PHONE) {
  const {requestId} = await context.runCommand(caller, 'startPhoneVerification', {phone});
  return {requestId, code: context.readSmsCode(phone)};
}

async function getPhone(caller: TestCaller) {
  return (await context.runCommand(caller, 'getSignInMethods', {})).phone;
}

it('adds the number after its code, and tells the account by mail', async () => {
  const maya = await context.addAccount('maya');

  await context.runCommand(maya, 'finishPhoneVerification', await startVerification(maya));

  expect(await getPhone(maya)).toBe(PHONE);
  expect(await context.mailer.listMail(maya.email)).toMatchObject([
    {text: expect.stringContaining('+1 415 555 0123')},
  ]);
});

it('adds no number after an incorrect code', async () => {
  const maya = await context.addAccount('maya');
  const {requestId, code} = await startVerification(maya);

  await expect(
    context.runCommand(maya, 'finishPhoneVerification', {
      requestId,
      code: buildIncorrectCode(code),
    }),
  ).rejects.toMatchObject({code: 'codeIncorrect'});
  expect(await getPhone(maya)).toBeNull();
});

it('moves a number from the account that verified it earlier', async () => {
  const tom = await context.addAccount('tom', {phoneNumber: PHONE});
  const maya = await context.addAccount('maya');

  await context.runCommand(maya, 'finishPhoneVerification', await startVerification(maya));

  expect([await getPhone(tom), await getPhone(maya)]).toEqual([null, PHONE]);
});

it('refuses the code of another account', async () => {
  const answer = await startVerification(await context.addAccount('maya'));
  const tom = await context.addAccount('tom');

  await expect(context.runCommand(tom, 'finishPhoneVerification', answer)).rejects.toMatchObject({
    code: 'codeExpired',
  });
});

it('does not accept a verification code as a sign-in code', async () => {
  const answer = await startVerification(await context.addAccount('maya'));

  await expect(context.runCommand(null, 'finishCodeSignIn', answer)).rejects.toMatchObject({
    code: 'codeExpired',
  });
});

it('requires a verified email', async () => {
  const maya = await context.addAccount('maya', {emailVerified: false});

  await expect(startVerification(maya)).rejects.toMatchObject({code: 'permissionDenied'});
});

it('refuses a premium number', async () => {
  const maya = await context.addAccount('maya');

  await expect(startVerification(maya, '+19005550123')).rejects.toMatchObject({
    code: 'signInPhoneBlocked',
  });
});

it('sends codes to at most five numbers a day for one account', async () => {
  const maya = await context.addAccount('maya');
  for (const index of range(5)) {
    await startVerification(maya, `+1415555010${index}`);
  }

  await expect(startVerification(maya)).rejects.toMatchObject({code: 'signInRateLimitedToday'});
});

it('voids an SMS sign-in code when the number is removed', async () => {
  const maya = await context.addAccount('maya', {phoneNumber: PHONE});
  const {requestId} = await context.runCommand(null, 'sendSmsCode', {phone: PHONE});

  await context.runCommand(maya, 'removeSignInPhone', {});

  await expect(
    context.runCommand(null, 'finishCodeSignIn', {requestId, code: context.readSmsCode(PHONE)}),
  ).rejects.toMatchObject({code: 'codeExpired'});
});

it.each([
  ['startPhoneVerification', {phone: PHONE}],
  ['removeSignInPhone', {}],
] as const)('requires a sign-in within 5 minutes for %s', async (name, input) => {
  const maya = await context.addAccount('maya');

  await context.advanceClock(5 * MINUTE_MS + 1);

  await expect(context.runCommand(maya, name, input)).rejects.toMatchObject({
    code: 'recentSignInRequired',
  });
});
