import {createTestContext} from '@dev/testing/createTestContext';
import {DAY_MS, TRIAL_PLAN} from '@domain';

import {
  listPossibleTimezones,
  loadPhoneConsent,
  reserveDailyUsage,
  resolveRecipientTimezones,
  updatePhoneConsent,
} from '.';

describe('reserveDailyUsage', () => {
  const plan = {limits: {...TRIAL_PLAN.limits, dailyMessageCount: 3}};

  it('grants only what is left of the limit', async () => {
    const {workspaceContext} = await createTestContext({plan});
    await reserveDailyUsage(workspaceContext, 'message');

    expect(await reserveDailyUsage(workspaceContext, 'message', 5)).toBe(2);
  });

  it('keeps to the limit under concurrent requests to separate instances', async () => {
    const {workspaceContext} = await createTestContext({plan});

    const results = await Promise.allSettled(
      Array.from({length: 6}, () =>
        reserveDailyUsage({...workspaceContext, instanceKey: {}}, 'message'),
      ),
    );

    expect(results.filter(({status}) => status === 'fulfilled')).toHaveLength(3);
  });

  it('counts each call of a burst of 300', async () => {
    const {workspace, workspaceContext} = await createTestContext();

    await Promise.all(Array.from({length: 300}, () => reserveDailyUsage(workspaceContext, 'call')));

    expect(await workspace.listDocuments('dailyUsage')).toEqual([{callCount: 300}]);
  });

  it('starts from zero on the next day', async () => {
    const {workspaceContext, advanceClock} = await createTestContext({plan});
    await reserveDailyUsage(workspaceContext, 'message', 3);

    await advanceClock(DAY_MS);

    expect(await reserveDailyUsage(workspaceContext, 'message', 3)).toBe(3);
  });
});

describe('updatePhoneConsent', () => {
  it('mirrors the change on the contact', async () => {
    const {workspace} = await createTestContext();
    const contact = await workspace.addContact();

    await updatePhoneConsent(workspace, contact.phone, {optOutSms: true});

    expect(await workspace.getDocument('contacts', contact.id)).toMatchObject({optOutSms: true});
  });

  it('keeps the flags that the change omits', async () => {
    const {workspace} = await createTestContext();
    await updatePhoneConsent(workspace, '+14155550132', {optOutSms: true});

    await updatePhoneConsent(workspace, '+14155550132', {doNotCall: true});

    expect(await loadPhoneConsent(workspace, '+14155550132')).toEqual({
      optOutSms: true,
      doNotCall: true,
    });
  });
});

describe('resolveRecipientTimezones', () => {
  it.each([
    ["the contact's own zone", '+14155550132', 'Asia/Tokyo', 'Asia/Tokyo'],
    ["the number's zone", '+14155550132', null, 'America/Los_Angeles'],
    [
      "the number's zone in place of an invalid one",
      '+14155550132',
      'Mars/Olympus',
      'America/Los_Angeles',
    ],
    ['the fallback for a number without a zone', '+80012345678', null, 'Europe/London'],
  ])('selects %s', async (_title, phone, timezone, expected) => {
    expect(await resolveRecipientTimezones({phone, timezone}, 'Europe/London')).toEqual([expected]);
  });
});

describe('listPossibleTimezones', () => {
  it.each(['+18085550132', '+16045550132', '+61491570156', '+491713920012'])(
    'includes every zone of %s',
    async phone => {
      const timezones = await resolveRecipientTimezones({phone, timezone: null}, 'Etc/UTC');

      expect(listPossibleTimezones(phone)).toEqual(expect.arrayContaining(timezones));
    },
  );
});
