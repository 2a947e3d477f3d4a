import {buildCall, buildCallback} from '@dev/builders/calls';
import type {StackWorkspace} from '@dev/stack/StackWorkspace';
import {DAY_MS, getLocalDate} from '@domain';

import {expect, test} from '../support';
import {addDaytimeContact} from '../support/addDaytimeContact';
import {pressButton} from '../support/adminSteps';
import {addSupportQueue} from '../support/agentSteps';

/** Returns the agent who owns the callback. */
async function addDueCallback(workspace: StackWorkspace) {
  const {agent} = await addSupportQueue(workspace);
  const owner = {ownerId: agent.id, ownerName: agent.name};
  const callback = buildCallback({kind: 'scheduled', dueAt: Date.now(), ...owner});
  await workspace.setDocument(
    'calls',
    callback.sourceCallId,
    buildCall({participantIds: [agent.id], endedAt: 0}),
  );
  await workspace.setDocument('callbacks', callback.id, callback);
  return agent;
}

test(
  'a caller who waits 30 s becomes a callback, which an agent returns',
  {tag: '@acceptance-3'},
  async ({workspace, openPhone, carrier}) => {
    test.slow();
    const {agent, businessPhone} = await addSupportQueue(workspace);
    await workspace.updateDocument('queues', 'support', {
      maxWaitSeconds: 30,
      callbackEnabled: true,
    });
    const customerPhone = await addDaytimeContact(workspace);
    const phone = await openPhone(agent);
    const {page} = phone;
    await phone.openTab('Calls');

    const legId = await carrier.placeCall({from: customerPhone, to: businessPhone});
    await expect(page.getByRole('heading', {name: 'Waiting · 1'})).toBeVisible();
    await expect(page.getByRole('button', {name: /Lena Weber.*0:2\d/})).toBeVisible({
      timeout: 40_000,
    });
    await expect(page.getByRole('heading', {name: 'Callbacks', exact: true})).toBeVisible();
    await expect(page.getByRole('button', {name: /still on the line.*Pending/})).toBeVisible({
      timeout: 30_000,
    });

    await carrier.hangUp(legId);
    await carrier.setNumberBehavior(customerPhone, {dialOutcome: 'answer'});
    await page.getByRole('button', {name: 'Call Lena Weber'}).click();

    await expect
      .poll(() => workspace.listDocuments('callbacks'))
      .toMatchObject([{state: 'done', claimedBy: agent.id}]);
    expect(await carrier.listLegs({to: customerPhone})).toMatchObject([{from: businessPhone}]);
  },
);

test('a due callback notifies its owner, who cancels it', async ({workspace, openPhone}) => {
  const phone = await openPhone(await addDueCallback(workspace));
  const {page} = phone;
  const listNotifications = async () => (await phone.getDeviceState()).notifications;
  await expect.poll(listNotifications).toMatchObject([{title: 'Time to call Lena Weber'}]);

  await page.getByRole('button', {name: /Lena Weber Support/}).click();
  await page.getByRole('button', {name: 'Cancel callback'}).click();
  await page.getByRole('button', {name: 'Cancel callback'}).last().click();

  await expect(page.getByText('No callbacks to make')).toBeVisible();
  await expect.poll(listNotifications).toEqual([]);
});

test('an agent reschedules a callback in their own time zone', async ({workspace, openPhone}) => {
  const timezoneId = 'Asia/Kolkata';
  const {page} = await openPhone(await addDueCallback(workspace), {timezoneId});
  const date = getLocalDate(Date.now() + 2 * DAY_MS, timezoneId);

  await pressButton(page, /Lena Weber Support/);
  await pressButton(page, /^Reschedule/);
  await page.getByLabel('Pick a date').fill(date);
  await pressButton(page, 'Done');
  await page.getByLabel('Pick a time').fill('14:30');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', {name: /^Reschedule.*14:30/})).toBeVisible();
  await expect
    .poll(() => workspace.listDocuments('callbacks'))
    .toMatchObject([{dueAt: Date.parse(`${date}T14:30+05:30`)}]);
});
