import {buildQueueEntry} from '@dev/builders/calls';
import {buildUser} from '@dev/builders/workspace';

import {matchCallsToAgents} from './matchCallsToAgents';
import type {QueueEntry} from './queueEntry';
import type {User} from '../team';

function listMatchedIds(entries: Partial<QueueEntry>[], agents: Partial<User>[]): string[][] {
  return matchCallsToAgents(
    entries.map(buildQueueEntry),
    agents.map(agent =>
      buildUser({status: 'available', idleSince: 0, queueIds: ['support'], ...agent}),
    ),
  ).map(({entry, agent}) => [entry.id, agent.id]);
}

describe('matchCallsToAgents', () => {
  it('pairs the longest wait with the longest-idle agent', () => {
    const entries = [
      {id: 'newer', orderedAt: 2},
      {id: 'older', orderedAt: 1},
    ];
    const agents = [
      {id: 'tom', idleSince: 2},
      {id: 'maya', idleSince: 1},
    ];

    expect(listMatchedIds(entries, agents)).toEqual([
      ['older', 'maya'],
      ['newer', 'tom'],
    ]);
  });

  it('serves a higher priority before a longer wait', () => {
    const entries = [
      {id: 'older', orderedAt: 1},
      {id: 'urgent', orderedAt: 2, priority: 5},
    ];

    expect(listMatchedIds(entries, [{id: 'maya'}])).toEqual([['urgent', 'maya']]);
  });

  it('compares skills without case', () => {
    expect(listMatchedIds([{requiredSkills: ['French']}], [{skills: ['french']}])).toHaveLength(1);
  });

  it.each<[string, Partial<QueueEntry>, Partial<User>]>([
    ['the agent is away', {}, {status: 'away'}],
    ['the agent is being rung', {}, {activeCallId: 'other'}],
    ['the agent is in another queue', {}, {queueIds: ['sales']}],
    ['the agent lacks one skill', {requiredSkills: ['French', 'Billing']}, {skills: ['French']}],
    ['the agent declined the call', {excludedAgentIds: ['maya']}, {id: 'maya'}],
    ['the call already rings', {state: 'ringing'}, {}],
  ])('makes no match when %s', (_title, entry, agent) => {
    expect(listMatchedIds([entry], [agent])).toEqual([]);
  });
});
