import {ManualClock} from '@dev/testing/ManualClock';

import {CloudTasksTimerScheduler} from './CloudTasksTimerScheduler';
import type {Timer} from './TimerScheduler';

async function enqueueTimer(overrides: Partial<Timer>) {
  const tasks: {functionName: string; scheduleTime?: Date}[] = [];
  const scheduler = new CloudTasksTimerScheduler(
    functionName => ({
      async enqueue(_timer, options) {
        tasks.push({functionName, ...options});
      },
    }),
    new ManualClock(Date.parse('2027-01-01T00:00:00Z')),
  );
  await scheduler.scheduleTimer({
    name: 'timer',
    workspaceId: 'northwind',
    documentId: 'call',
    runAt: 0,
    workload: 'live',
    ...overrides,
  });
  return tasks[0];
}

it('schedules the task at runAt', async () => {
  const task = await enqueueTimer({runAt: Date.parse('2027-01-01T00:00:20Z')});

  expect(task?.scheduleTime).toEqual(new Date('2027-01-01T00:00:20Z'));
});

it('sends a bulk timer to the bulk function', async () => {
  expect((await enqueueTimer({workload: 'bulk'}))?.functionName).toBe('runBulkTimer');
});

it('limits the delay to what Cloud Tasks accepts', async () => {
  const task = await enqueueTimer({runAt: Date.parse('2027-06-01T00:00:00Z')});

  expect(task?.scheduleTime).toEqual(new Date('2027-01-30T00:00:00Z'));
});
