import {DAY_MS, MINUTE_MS, SECOND_MS} from '@domain';
import type {Timer} from '@functions/server';

import {TimerQueue, type ScheduledTimer} from './TimerQueue';

function buildScheduledTimer(overrides: Partial<Timer>, clockOffsetMs = 0): ScheduledTimer {
  const timer: Timer = {
    name: 'startCampaign',
    workspaceId: 'northwind',
    documentId: 'winter-sale',
    runAt: MINUTE_MS,
    workload: 'bulk',
    ...overrides,
  };
  return {timer, clockOffsetMs};
}

function createQueue() {
  const dispatchedTimers: ScheduledTimer[] = [];
  const queue = new TimerQueue(async scheduledTimer => {
    dispatchedTimers.push(scheduledTimer);
  }, jest.fn());
  return {queue, dispatchedTimers};
}

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

it('dispatches a timer at runAt and not before', () => {
  const {queue, dispatchedTimers} = createQueue();
  queue.scheduleTimer(buildScheduledTimer({runAt: MINUTE_MS}));

  jest.advanceTimersByTime(MINUTE_MS - 1);
  expect(dispatchedTimers).toHaveLength(0);
  jest.advanceTimersByTime(1);
  expect(dispatchedTimers).toHaveLength(1);
});

it('does not dispatch a timer beyond the range of setTimeout at once', () => {
  const {queue, dispatchedTimers} = createQueue();
  queue.scheduleTimer(buildScheduledTimer({runAt: 60 * DAY_MS}));

  jest.advanceTimersByTime(DAY_MS);

  expect(dispatchedTimers).toHaveLength(0);
});

it('dispatches a fast-forwarded timer once, with the clock moved to its runAt', async () => {
  const {queue, dispatchedTimers} = createQueue();
  queue.scheduleTimer(buildScheduledTimer({runAt: 5 * MINUTE_MS}));

  await queue.fastForwardTimers({workspaceId: 'northwind'});
  jest.runAllTimers();

  expect(dispatchedTimers.map(({clockOffsetMs}) => clockOffsetMs)).toEqual([300_000]);
});

it("does not fast-forward another workspace's timers", async () => {
  const {queue, dispatchedTimers} = createQueue();
  queue.scheduleTimer(buildScheduledTimer({workspaceId: 'northwind'}));
  queue.scheduleTimer(buildScheduledTimer({workspaceId: 'contoso'}));

  await queue.fastForwardTimers({workspaceId: 'northwind'});

  expect(dispatchedTimers.map(({timer}) => timer.workspaceId)).toEqual(['northwind']);
});

it('measures the delay of a follow-up timer on the fast-forwarded clock', () => {
  const {queue, dispatchedTimers} = createQueue();
  queue.scheduleTimer(buildScheduledTimer({runAt: 5 * MINUTE_MS + SECOND_MS}, 5 * MINUTE_MS));

  jest.advanceTimersByTime(SECOND_MS);

  expect(dispatchedTimers).toHaveLength(1);
});
