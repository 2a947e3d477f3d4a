import {buildCallback} from '@dev/builders/calls';
import {buildUser} from '@dev/builders/workspace';

import {MINUTE_MS} from '../common';
import {getCallbackClaimBlock, sortCallbacks} from './callback';

describe('getCallbackClaimBlock for a scheduled callback', () => {
  it.each([
    {id: 'maya', queueIds: [], queueId: 'support', overdueMinutes: -60, expected: null},
    {
      id: 'tom',
      queueIds: ['support'],
      queueId: 'support',
      overdueMinutes: 14,
      expected: 'callbackReserved',
    },
    {id: 'tom', queueIds: ['support'], queueId: 'support', overdueMinutes: 15, expected: null},
    {
      id: 'tom',
      queueIds: [],
      queueId: 'support',
      overdueMinutes: 15,
      expected: 'callbackOutsideQueue',
    },
    {id: 'tom', queueIds: [], queueId: null, overdueMinutes: 15, expected: null},
  ])(
    'is $expected for $id in $queueIds, $overdueMinutes minutes overdue in queue $queueId',
    ({id, queueIds, queueId, overdueMinutes, expected}) => {
      const callback = buildCallback({kind: 'scheduled', ownerId: 'maya', dueAt: 0, queueId});

      const block = getCallbackClaimBlock(
        callback,
        buildUser({id, queueIds}),
        overdueMinutes * MINUTE_MS,
      );

      expect(block).toBe(expected);
    },
  );
});

it('sorts callbacks by dueAt, or by requestedAt without one', () => {
  const callbacks = [
    buildCallback({id: 'scheduled', requestedAt: 1, dueAt: 3}),
    buildCallback({id: 'queued', requestedAt: 2}),
  ];

  expect(sortCallbacks(callbacks, 0).map(({id}) => id)).toEqual(['queued', 'scheduled']);
});

it.each([
  {kind: 'queue', expected: ['earlier', 'later']},
  {kind: 'scheduled', expected: ['later', 'earlier']},
] as const)('sorts as $expected once the earlier $kind callback is due', ({kind, expected}) => {
  const callbacks = [
    buildCallback({id: 'later', requestedAt: 2}),
    buildCallback({id: 'earlier', kind, requestedAt: 1, dueAt: 3}),
  ];

  expect(sortCallbacks(callbacks, 3).map(({id}) => id)).toEqual(expected);
});
