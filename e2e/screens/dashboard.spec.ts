import {range} from 'es-toolkit';
import {Timestamp} from 'firebase-admin/firestore';

import {buildActiveCall, buildCall, buildCallback, buildQueueEntry} from '@dev/builders/calls';
import {buildAbandonedVisit, buildAnsweredVisit, buildCallWithVisits} from '@dev/builders/kpis';
import {Random} from '@dev/seed/Random';
import type {StackWorkspace} from '@dev/stack/StackWorkspace';
import {HOUR_MS, MINUTE_MS, SECOND_MS, type User} from '@domain';

import {captureLoadStates, captureScreen, ensureSeedData, expect, test} from '../support';
import {scrollToHeading, storeKpiDocuments} from '../support/kpiSteps';
import {openRoute} from '../support/openRoute';
import {getNoonTimezone} from '../support/timezones';

const LONG_NAME = 'Maximiliane von Hohenzollern-Sigmaringen';
const BILLING = {queueId: 'billing', queueName: 'Billing'};
const AGENTS: (Partial<User> & Pick<User, 'id' | 'name' | 'status'>)[] = [
  {id: 'okafor', name: 'Maya Okafor', status: 'busy', activity: 'onCall', activeCallId: 'live'},
  {id: 'hale', name: 'Tom Hale', status: 'busy', activity: 'wrapUp', activeCallId: 'live'},
  {id: 'carter', name: 'Ben Carter', status: 'available'},
  {id: 'dubois', name: 'Chloé Dubois', status: 'available'},
  {id: 'hohenzollern', name: LONG_NAME, status: 'away', statusReason: 'ringTimeout'},
  {id: 'macleod', name: 'Isla MacLeod', status: 'away'},
];

const timezone = getNoonTimezone();
test.use({workspaceOptions: {workspace: {timezone}}});
test.slow();

function sampleMorningCalls() {
  const random = new Random(4);
  return range(90).map(index => {
    const {id: agentId, name: agentName} = random.sampleItem(AGENTS);
    const visitFields = {
      ...(random.sampleBoolean(0.3) && BILLING),
      enqueuedAt: Date.now() - index * 4 * MINUTE_MS,
      waitSeconds: Math.ceil(random.sampleLogNormal(8, 0.7)),
    };
    const talkSeconds = random.sampleInteger(90, 420);
    const visit = random.sampleBoolean(0.06)
      ? buildAbandonedVisit({...visitFields, waitSeconds: random.sampleInteger(30, 140)})
      : buildAnsweredVisit(visitFields, {agentId, agentName, talkSeconds});
    return buildCallWithVisits([visit], {
      id: `call-${index}`,
      contactName: random.sampleItem(['Ana Ruiz', 'Daniel Kim', LONG_NAME, null]),
      customerPhone: `+14155550${100 + index}`,
      policy: {...buildCall().policy, timezone},
    });
  });
}

/** Fills the workspace with a morning in which Billing is over its target. Returns its admin. */
async function addBusyMorning(workspace: StackWorkspace): Promise<User> {
  const now = Date.now();
  const at = Timestamp.fromMillis(now + HOUR_MS);
  for (const [index, agent] of AGENTS.entries()) {
    const requestedStatus = agent.activity ? 'available' : agent.status;
    await workspace.addUser({...agent, requestedStatus, statusSince: now - index * 47 * SECOND_MS});
    await workspace.setDocument('heartbeats', agent.id, {deviceId: agent.id, deviceName: '', at});
  }
  await workspace.addQueue({memberIds: ['okafor', 'hale', 'carter', 'dubois']});
  await workspace.addQueue({
    id: 'billing',
    name: 'Billing',
    memberIds: ['okafor', 'hohenzollern', 'macleod'],
  });
  await workspace.addNumber({assignedTo: {type: 'queue', id: 'support'}});
  await storeKpiDocuments(workspace, sampleMorningCalls());
  // reconcileState would end a call with a connected leg that the carrier does not have.
  const legFields = {customerLeg: {id: 'live', state: 'pending' as const}, appLegs: []};
  const liveCall = buildActiveCall({id: 'live', agentId: 'okafor', ...legFields});
  await workspace.setDocument('calls', liveCall.id, liveCall);
  for (const [index, contactName] of ['Jonas Becker', null].entries()) {
    const enqueuedAt = now - (40 - 30 * index) * SECOND_MS;
    const entry = buildQueueEntry({...BILLING, id: `entry-${index}`, contactName, enqueuedAt});
    await workspace.setDocument('queueEntries', entry.id, entry);
  }
  const callback = buildCallback({contactName: 'Daniel Kim', requestedAt: now - 26 * MINUTE_MS});
  await workspace.setDocument('callbacks', callback.id, callback);
  return workspace.addMember({name: 'Alex Morgan', role: 'admin'});
}

test('busy dashboard', async ({workspace, openPhone}) => {
  const phone = await openPhone(await addBusyMorning(workspace));
  const {page} = phone;
  await expect(page.getByRole('button', {name: '1 On calls'})).toBeVisible();
  await captureScreen(page, 'dashboard/busy');

  await scrollToHeading(page, 'Overdue callbacks');
  await captureScreen(page, 'dashboard/team');
  await page.getByRole('button', {name: 'See all 7 members'}).click();
  await captureScreen(page, 'dashboard/team-status');
  await page.getByRole('button', {name: /^Change Ben/}).click();
  await captureScreen(page, 'dashboard/change-status');
});

test('drill-downs', async ({workspace, openPhone}) => {
  const {page} = await openPhone(await addBusyMorning(workspace));
  await page.getByRole('button', {name: /^Abandoned/}).click();
  await expect(page.getByRole('button', {name: /^Call back/}).first()).toBeVisible();
  await captureScreen(page, 'dashboard/abandoned');

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: /^Billing/}).click();
  await expect(page.getByText('Jonas Becker')).toBeVisible();
  await captureScreen(page, 'dashboard/queue');
  await scrollToHeading(page, 'Agents');
  await captureScreen(page, 'dashboard/queue-agents');
  await page.getByRole('button', {name: 'Add agent'}).last().click();
  await captureScreen(page, 'dashboard/add-agent');
  await page.getByRole('button', {name: 'Close'}).click();

  await page.getByRole('button', {name: /^Maya Okafor/}).click();
  await expect(page.getByRole('heading', {name: 'Today', exact: true})).toBeVisible();
  await captureScreen(page, 'dashboard/agent');
});

test('seeded dashboard', async ({config, openPhone}) => {
  await ensureSeedData(config);
  const phone = await openPhone({email: 'sofia@northwind.example'});
  await expect(phone.page.getByRole('heading', {name: 'Service level today'})).toBeVisible();
  await captureScreen(phone.page, 'dashboard/seeded');

  await phone.setAirplaneMode(true);
  await expect(phone.page.getByText('Paused')).toBeVisible();
  await captureScreen(phone.page, 'dashboard/offline');
});

test('empty dashboard', async ({workspace, openPhone}) => {
  const {page} = await openPhone(await workspace.addMember({role: 'supervisor'}));
  await expect(page.getByText('No queues yet')).toBeVisible();
  await captureScreen(page, 'dashboard/empty');
});

test('load states', async ({workspace, openPhone}) => {
  const phone = await openPhone(await addBusyMorning(workspace));
  await captureLoadStates(phone, [
    {name: 'dashboard/home', documents: ['kpiRollups']},
    {
      name: 'dashboard/abandoned',
      queries: ['kpiRecords'],
      openScreen: ({page}) => page.getByRole('button', {name: /^Abandoned/}).click(),
    },
  ]);
});

test('load states of drill-downs', async ({workspace, openPhone}) => {
  const phone = await openPhone(await addBusyMorning(workspace));
  const {workspaceId} = workspace;
  await captureLoadStates(phone, [
    {
      name: 'dashboard/queue',
      documents: ['kpiRollups'],
      openScreen: () =>
        openRoute(phone, workspaceId, {name: 'QueueDetail', params: {queueId: 'billing'}}),
    },
    {
      name: 'dashboard/agent',
      documents: ['kpiRollups'],
      openScreen: () =>
        openRoute(phone, workspaceId, {name: 'AgentDetail', params: {userId: 'hale'}}),
    },
    {
      name: 'dashboard/team-status',
      queries: ['users'],
      openScreen: () => openRoute(phone, workspaceId, {name: 'TeamStatus', params: {}}),
    },
  ]);
});
