import {screen} from '@testing-library/react-native';

import {buildCallback, buildQueueEntry} from '@dev/builders/calls';
import {
  buildAbandonedVisit,
  buildAnsweredVisit,
  buildCallsOfVisits,
  buildKpiDocuments,
  repeatVisit,
} from '@dev/builders/kpis';
import {buildQueue, buildUser, TEST_TIME} from '@dev/builders/workspace';
import {advanceTime, renderScreen, type RenderScreenOptions} from '@dev/testing/app';
import {MINUTE_MS, SECOND_MS, type Role} from '@domain';
import {callFeature} from '@features/call';

import {DashboardScreen} from './DashboardScreen';

const OVER_TARGET_TITLE = 'Support is over its target wait';
const OVER_TARGET_ENTRY = buildQueueEntry({enqueuedAt: TEST_TIME - 48 * SECOND_MS});
const KPI_DOCUMENTS = buildKpiDocuments(
  buildCallsOfVisits([buildAnsweredVisit(), ...repeatVisit(3, buildAbandonedVisit())]),
);

function renderDashboard(documents: RenderScreenOptions['documents'], role: Role = 'supervisor') {
  return renderScreen(DashboardScreen, {
    member: {id: 'sofia', name: 'Sofia Marchetti', role},
    features: [callFeature],
    documents: {
      queues: [buildQueue()],
      users: [buildUser({status: 'away', statusSince: TEST_TIME - 125 * SECOND_MS})],
      ...documents,
    },
  });
}

it("shows today's service level against its target", async () => {
  await renderDashboard(KPI_DOCUMENTS);

  expect(screen.getByRole('button', {name: 'Service level today, 25%'})).toBeVisible();
  expect(screen.getByText('Target 80% in 20 s')).toBeVisible();
});

it('opens the callers behind the abandoned count', async () => {
  const {user, openedRoutes} = await renderDashboard(KPI_DOCUMENTS);

  await user.press(screen.getByRole('button', {name: 'Abandoned, 3'}));

  expect(openedRoutes).toMatchObject([
    {
      name: 'KpiCalls',
      params: {selection: {category: 'abandoned'}, range: {endDate: '2027-01-12'}},
    },
  ]);
});

it("starts over at the workspace's midnight", async () => {
  await renderDashboard(KPI_DOCUMENTS);

  jest.setSystemTime(Date.parse('2027-01-12T23:59:00Z'));
  await advanceTime(MINUTE_MS);

  expect(screen.getByRole('button', {name: 'Service level today, –'})).toBeVisible();
});

it('raises a banner once a wait exceeds the target', async () => {
  await renderDashboard({
    queueEntries: [buildQueueEntry({enqueuedAt: TEST_TIME - 20 * SECOND_MS})],
  });
  expect(screen.queryByText(OVER_TARGET_TITLE)).toBeNull();

  await advanceTime(SECOND_MS);

  expect(screen.getByRole('alert')).toHaveTextContent(
    `${OVER_TARGET_TITLE}1 waiting, no one available`,
  );
});

it('withdraws the banner and pauses while offline', async () => {
  const {setOnline} = await renderDashboard({queueEntries: [OVER_TARGET_ENTRY]});

  await setOnline(false);

  expect(screen.queryByText(OVER_TARGET_TITLE)).toBeNull();
  expect(screen.getByText('Paused')).toBeVisible();
});

it('lets an admin add an agent from the banner in two presses', async () => {
  const {user, backend} = await renderDashboard({queueEntries: [OVER_TARGET_ENTRY]}, 'admin');

  await user.press(screen.getByRole('button', {name: 'Add agent'}));
  await user.press(await screen.findByRole('radio', {name: /Maya Okafor/}));

  expect(backend.getCommandInputs('updateQueue')).toEqual([
    {queueId: 'support', addedMemberIds: ['maya']},
  ]);
});

it('leads a supervisor from the banner to the queue', async () => {
  const {user, openedRoutes} = await renderDashboard({queueEntries: [OVER_TARGET_ENTRY]});

  await user.press(screen.getByRole('button', {name: 'View'}));

  expect(openedRoutes).toEqual([{name: 'QueueDetail', params: {queueId: 'support'}}]);
});

it("shows each member's time in status", async () => {
  await renderDashboard({});

  expect(screen.getByText('For 2:05')).toBeVisible();
});

it("changes an agent's status in two presses", async () => {
  const {user, backend} = await renderDashboard({});

  await user.press(screen.getByRole('button', {name: 'Change Maya Okafor’s status, Away'}));
  await user.press(await screen.findByRole('radio', {name: 'Available'}));

  expect(backend.getCommandInputs('setAgentStatus')).toEqual([
    {userId: 'maya', status: 'available'},
  ]);
});

it('lists only the overdue callbacks', async () => {
  const requestedAt = TEST_TIME - 16 * MINUTE_MS;
  await renderDashboard({
    callbacks: [
      buildCallback({id: 'old', requestedAt}),
      buildCallback({id: 'due', dueAt: TEST_TIME - MINUTE_MS}),
      buildCallback({id: 'recent', requestedAt: TEST_TIME - 14 * MINUTE_MS}),
      buildCallback({id: 'scheduled', requestedAt, dueAt: TEST_TIME + MINUTE_MS}),
      buildCallback({id: 'waiting', requestedAt, waitingCallId: 'call-1'}),
      buildCallback({id: 'claimed', requestedAt, state: 'claimed'}),
    ],
  });

  expect(screen.getByRole('heading', {name: 'Overdue callbacks · 2'})).toBeVisible();
});
