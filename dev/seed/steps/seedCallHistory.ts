import type {LookupTables, User} from '@domain';
import {loadCallSetup} from '@functions/calls';

import {attachRecordings} from '../history/attachRecordings';
import {planCalls} from '../history/planCalls';
import {planFeaturedCalls} from '../history/planFeaturedCalls';
import {simulateHistory} from '../history/simulateHistory';
import {writeCalls} from '../history/writeCalls';
import type {SeedContext} from '../SeedContext';
import {writeDocuments} from '../writeDocuments';

/** Every user is listed as idle, because AgentRoster decides who is free. */
async function loadLookupTables(context: SeedContext): Promise<LookupTables> {
  const {createdAt, fixture, queues, users} = context;
  const ivrVersions = await fixture.listDocuments('ivrVersions');
  const idleAgents = users.map((user): User => ({
    ...user,
    requestedStatus: 'available',
    status: 'available',
    idleSince: createdAt,
  }));
  return {
    queues: new Map(queues.map(queue => [queue.id, queue])),
    idleAgents: new Map(idleAgents.map(agent => [agent.id, agent])),
    ivrVersions: new Map(ivrVersions.map(version => [version.id, version])),
    publishedMenus: new Map(ivrVersions.map(version => [version.menuId, version])),
  };
}

export async function seedCallHistory(context: SeedContext): Promise<void> {
  const {settings, policy} = await loadCallSetup(context, null);
  const tables = await loadLookupTables(context);
  const {simulations, callbacks} = simulateHistory(
    {...context, tables, policy, dispositions: settings.dispositions},
    [...planCalls(context), ...planFeaturedCalls(context.now)],
  );
  await attachRecordings(context, simulations);

  context.calls = simulations.map(({call}) => call);
  await writeCalls(context, context.calls);
  await writeDocuments(context, 'callbacks', callbacks);
  context.contacts = await context.fixture.listDocuments('contacts');
}
