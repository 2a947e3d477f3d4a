import {buildQueueEntry} from '@dev/builders/calls';
import {buildUser, TEST_TIME} from '@dev/builders/workspace';

import type {CallMatch} from './matchCallsToAgents';
import {selectOwnMatches, type RoutingTrigger} from './routingTrigger';

function buildMatch(id: string, queueId: string): CallMatch {
  return {
    entry: buildQueueEntry({id, queueId}),
    agent: buildUser({id: `${id}-agent`, queueIds: [queueId], idleSince: TEST_TIME}),
  };
}

const MATCHES = [
  buildMatch('first', 'support'),
  buildMatch('second', 'support'),
  buildMatch('third', 'sales'),
];

function selectCallIds(trigger: RoutingTrigger, now = TEST_TIME): string[] {
  return selectOwnMatches(MATCHES, [trigger], now).map(({entry}) => entry.id);
}

it('selects only the match of the waiting caller', () => {
  const entry = buildQueueEntry({id: 'second'});

  expect(selectCallIds({type: 'callerWaiting', entry})).toEqual(['second']);
});

it('selects only the match of the released agent', () => {
  const agent = {id: 'first-agent', queueIds: ['support']};

  expect(selectCallIds({type: 'agentReleased', agent})).toEqual(['first']);
});

it('selects the matches in the queue of an unmatched caller', () => {
  const entry = buildQueueEntry({id: 'unmatched', queueId: 'support'});

  expect(selectCallIds({type: 'callerWaiting', entry})).toEqual(['first', 'second']);
});

it('selects the matches in the queues of an unmatched agent', () => {
  const agent = {id: 'unmatched', queueIds: ['sales']};

  expect(selectCallIds({type: 'agentReleased', agent})).toEqual(['third']);
});

it('selects every match for an unspecified trigger', () => {
  expect(selectCallIds({type: 'unspecified'})).toHaveLength(3);
});

it('selects the matches that no instance has committed for 2 s', () => {
  const entry = buildQueueEntry({id: 'second'});

  expect(selectCallIds({type: 'callerWaiting', entry}, TEST_TIME + 2000)).toHaveLength(3);
});
