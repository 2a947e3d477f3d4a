import {buildQueueEntry} from '@dev/builders/calls';
import {buildQueue, TEST_TIME} from '@dev/builders/workspace';
import {advanceTime, applyChange, renderScreen} from '@dev/testing/app';
import {MINUTE_MS, SECOND_MS, type Role} from '@domain';

import {QueueAlertNotifier} from './QueueAlertNotifier';

const ENTRY = buildQueueEntry({enqueuedAt: TEST_TIME - 30 * SECOND_MS});

async function renderOverTargetQueue(role: Role = 'supervisor') {
  const {backend, services} = await renderScreen(QueueAlertNotifier, {
    member: {role},
    documents: {queues: [buildQueue()], queueEntries: [ENTRY]},
  });
  const entryPath = `workspaces/northwind/queueEntries/${ENTRY.id}`;
  return {
    listTitles: () => services.notifications.displayed.map(({title}) => title),
    addEntry: () => applyChange(() => backend.setDocument('queueEntries', ENTRY.id, ENTRY)),
    removeEntry: () => applyChange(() => backend.database.deleteDocument(entryPath)),
  };
}

it.each([
  ['supervisor', ['Support is over its target wait']],
  ['agent', []],
] as const)('shows a member with the role %s %j', async (role, expectedTitles) => {
  const {listTitles} = await renderOverTargetQueue(role);

  expect(listTitles()).toEqual(expectedTitles);
});

it('withdraws the notification when the queue recovers', async () => {
  const {listTitles, removeEntry} = await renderOverTargetQueue();

  await removeEntry();

  expect(listTitles()).toEqual([]);
});

it('delays the next notification of the same queue by 5 minutes', async () => {
  const {listTitles, addEntry, removeEntry} = await renderOverTargetQueue();
  await removeEntry();

  await addEntry();
  expect(listTitles()).toEqual([]);

  await advanceTime(5 * MINUTE_MS);
  expect(listTitles()).toEqual(['Support is over its target wait']);
});
