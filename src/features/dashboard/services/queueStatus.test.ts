import {buildQueueEntry} from '@dev/builders/calls';
import {buildQueue, TEST_TIME} from '@dev/builders/workspace';

import {combineTargets, getServiceLevelTone, listQueueStatuses} from './queueStatus';

it('lists the queue with the longest wait first', () => {
  const queues = ['empty', 'short', 'long'].map(id => buildQueue({id}));
  const entries = [
    buildQueueEntry({queueId: 'short', enqueuedAt: TEST_TIME}),
    buildQueueEntry({queueId: 'long', enqueuedAt: TEST_TIME - 1}),
  ];

  const statuses = listQueueStatuses(queues, entries, []);

  expect(statuses.map(({queue}) => queue.id)).toEqual(['long', 'short', 'empty']);
});

it('weights different targets by offered calls', () => {
  const queues = [
    buildQueue({id: 'sales', serviceLevelTarget: 0.9, serviceLevelSeconds: 10}),
    buildQueue({id: 'support', serviceLevelTarget: 0.5, serviceLevelSeconds: 30}),
  ];

  const target = combineTargets(queues, ({id}) => (id === 'sales' ? 3 : 1));

  expect(target).toEqual({share: expect.closeTo(0.8), seconds: null});
});

it.each([
  [0.796, 'success'],
  [0.79, 'warning'],
  [0.65, 'danger'],
])('shows a service level of %d against 0.8 as %s', (serviceLevel, expectedTone) => {
  expect(getServiceLevelTone(serviceLevel, 0.8)).toBe(expectedTone);
});
