import {range} from 'es-toolkit';

import {buildIncorrectCode} from '@dev/mail/oneTimeCodes';
import {
  createAccountTestContext,
  getTokenUserId,
  type AccountTestContext,
} from '@dev/testing/accounts/createAccountTestContext';
import {MINUTE_MS, type CodeAnswer} from '@domain';

const EMAIL = 'maya@northwind.example';
const PHONE = '+14155550123';

let context: AccountTestContext;

beforeEach(async () => {
  context = await createAccountTestContext({
    sms: {sender: '+12025550100', blockedCountries: ['AU']},
  });
});

function submitCode(answer: CodeAnswer) {
  return context.runCommand(null, 'finishCodeSignIn', answer);
}

describe('an emailed code', () => {
  it('signs in the account that has the address', async () => {
    await context.addAccount('maya');

    const token = await submitCode(await context.requestEmailCode(EMAIL));

    expect(getTokenUserId(token)).toBe('maya');
  });

  it('creates a verified account for a new address', async () => {
    const token = await submitCode(await context.requestEmailCode(EMAIL));

    expect(await context.auth.getUser(getTokenUserId(token))).toMatchObject({
      email: EMAIL,
      emailVerified: true,
    });
  });

  it('replaces an unverified account, with its password and uid', async () => {
    await context.addAccount('maya', {emailVerified: false, password: 'set-by-someone-else'});

    await submitCode(await context.requestEmailCode(EMAIL));

    expect((await context.auth.getUserByEmail(EMAIL)).passwordHash).toBeUndefined();
    await expect(context.auth.getUser('maya')).rejects.toMatchObject({code: 'auth/user-not-found'});
  });

  it('keeps the password of a verified account', async () => {
    const maya = await context.addAccount('maya', {password: 'her-own-password'});

    await submitCode(await context.requestEmailCode(EMAIL));

    expect(await context.runCommand(maya, 'getSignInMethods', {})).toMatchObject({
      hasPassword: true,
    });
  });

  it('does not revive a disabled account', async () => {
    await context.addAccount('maya', {disabled: true, emailVerified: false});

    const answer = await context.requestEmailCode(EMAIL);

    await expect(submitCode(answer)).rejects.toMatchObject({code: 'accountDisabled'});
  });

  it('works once, also for concurrent requests', async () => {
    const answer = await context.requestEmailCode(EMAIL);

    const results = await Promise.allSettled([submitCode(answer), submitCode(answer)]);

    expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
      {reason: {code: 'codeExpired'}},
    ]);
  });

  it('expires after 10 minutes', async () => {
    const answer = await context.requestEmailCode(EMAIL);

    await context.advanceClock(10 * MINUTE_MS);

    await expect(submitCode(answer)).rejects.toMatchObject({code: 'codeExpired'});
  });

  it.each([
    {attemptCount: 4, status: 'fulfilled'},
    {attemptCount: 5, status: 'rejected'},
  ])(
    'is $status after $attemptCount concurrent incorrect attempts',
    async ({attemptCount, status}) => {
      const answer = await context.requestEmailCode(EMAIL);
      const incorrectAnswer = {...answer, code: buildIncorrectCode(answer.code)};

      await Promise.allSettled(range(attemptCount).map(() => submitCode(incorrectAnswer)));

      expect(await Promise.allSettled([submitCode(answer)])).toMatchObject([{status}]);
    },
  );

  it('is stored without the code or its requestId', async () => {
    const {code, requestId} = await context.requestEmailCode(EMAIL);

    const {docs} = await context.firestore.collection('signInCodes').get();

    expect(docs).toHaveLength(1);
    expect(JSON.stringify([docs[0].id, docs[0].data()])).not.toMatch(
      new RegExp(`\\b${code}\\b|${requestId}`),
    );
  });

  it('is sent to one address at most once in 30 s', async () => {
    await context.requestEmailCode(EMAIL);

    await expect(context.requestEmailCode(EMAIL.toUpperCase())).rejects.toMatchObject({
      code: 'signInRateLimited',
    });
  });

  it('is sent for one client IP at most 60 times an hour', async () => {
    const sendCode = (index: number) =>
      context.runCommand(null, 'sendEmailCode', {email: `agent${index}@northwind.example`});
    for (const index of range(60)) {
      await sendCode(index);
    }

    await expect(sendCode(60)).rejects.toMatchObject({
      code: 'signInRateLimited',
      params: {minutes: 60},
    });
  });
});

describe('an SMS code', () => {
  const sendSmsCode = (phone = PHONE) => context.runCommand(null, 'sendSmsCode', {phone});

  it('signs in the account that verified the number', async () => {
    await context.addAccount('maya', {phoneNumber: PHONE});

    const {requestId} = await sendSmsCode('+1 (415) 555-0123');
    const token = await submitCode({requestId, code: context.readSmsCode(PHONE)});

    expect(getTokenUserId(token)).toBe('maya');
  });

  it('is not sent to an unknown number, although the reply is the same', async () => {
    expect(await sendSmsCode()).toEqual({requestId: expect.any(String)});
    expect(context.telephony.control.listMessages({phone: PHONE})).toEqual([]);
  });

  it('logs a carrier failure and keeps it out of the reply', async () => {
    await context.addAccount('maya', {phoneNumber: PHONE});
    context.telephony.control.failNextCommand({name: 'sendSms', code: 'unavailable'});

    expect(await sendSmsCode()).toEqual({requestId: expect.any(String)});
    expect(context.logEntries).toHaveLength(1);
  });

  it.each([
    ['a premium number', '+19005550123'],
    ['a blocked country', '+61491570156'],
  ])('is refused for %s', async (_description, phone) => {
    await expect(sendSmsCode(phone)).rejects.toMatchObject({code: 'signInPhoneBlocked'});
  });

  it('is unavailable without a configured sender', async () => {
    context = await createAccountTestContext({sms: undefined});

    await expect(sendSmsCode()).rejects.toMatchObject({code: 'signInMethodUnavailable'});
  });
});
