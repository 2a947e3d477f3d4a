import {buildCallback} from '@dev/builders/calls';
import {TEST_TIME} from '@dev/builders/workspace';
import {advanceTime, applyChange, renderScreen} from '@dev/testing/app';
import {MINUTE_MS} from '@domain';

import {CallbackReminders} from './CallbackReminders';

const CALLBACK = buildCallback({kind: 'scheduled', ownerId: 'maya', dueAt: TEST_TIME});

function renderReminders(callback = CALLBACK) {
  return renderScreen(CallbackReminders, {documents: {callbacks: [callback]}});
}

it('notifies the owner when the callback becomes due', async () => {
  const {services} = await renderReminders({...CALLBACK, dueAt: TEST_TIME + MINUTE_MS});
  expect(services.notifications.displayed).toEqual([]);

  await advanceTime(MINUTE_MS);

  expect(services.notifications.displayed).toMatchObject([{title: 'Time to call Lena Weber'}]);
});

it('does not notify about another agent’s callback', async () => {
  const {services} = await renderReminders({...CALLBACK, ownerId: 'tom'});

  expect(services.notifications.displayed).toEqual([]);
});

it('does not repeat a dismissed notification after a restart', async () => {
  const {services, restartApp} = await renderReminders();
  services.notifications.displayed = [];

  await restartApp();

  expect(services.notifications.displayed).toEqual([]);
});

it('withdraws the notification once the callback is claimed', async () => {
  const {services, backend} = await renderReminders();

  await applyChange(() => backend.updateDocument('callbacks', CALLBACK.id, {state: 'claimed'}));

  expect(services.notifications.displayed).toEqual([]);
});
