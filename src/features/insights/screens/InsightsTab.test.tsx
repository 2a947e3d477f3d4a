import {fireEvent, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';

import {buildCall} from '@dev/builders/calls';
import {
  buildAbandonedVisit,
  buildAnsweredVisit,
  buildCallsOfVisits,
  buildCallWithVisits,
  buildKpiDocuments,
  repeatVisit,
} from '@dev/builders/kpis';
import {buildQueue, buildUser, TEST_TIME} from '@dev/builders/workspace';
import {advanceTime, applyChange, renderScreen, type RenderScreenOptions} from '@dev/testing/app';
import {DAY_MS, SECOND_MS, type CallVisit} from '@domain';

import {InsightsTab} from './InsightsTab';

const TEN_VISITS = [
  ...repeatVisit(8, buildAnsweredVisit()),
  ...repeatVisit(2, buildAbandonedVisit()),
];

async function renderInsights(visits: CallVisit[], options: RenderScreenOptions = {}) {
  const result = await renderScreen(InsightsTab, {
    member: {id: 'sofia', name: 'Sofia Marchetti', role: 'supervisor'},
    ...options,
    documents: {
      users: [buildUser(), buildUser({id: 'tom', name: 'Tom Hale'})],
      queues: [buildQueue(), buildQueue({id: 'billing', name: 'Billing'})],
      ...buildKpiDocuments(buildCallsOfVisits(visits)),
      ...options.documents,
    },
  });

  async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
    await result.user.press(screen.getByRole(role, {name}));
    await advanceTime(SECOND_MS);
  }

  async function chooseFilter(chipName: RegExp, optionName: string) {
    await pressControl('button', chipName);
    await pressControl('radio', optionName);
  }

  async function exportCsv(groupingName: string) {
    await pressControl('button', 'Export as CSV');
    await pressControl('button', groupingName);
    return result.services.files.sharedFiles[0]?.content;
  }

  return {...result, pressControl, chooseFilter, exportCsv};
}

it('shows an answer rate of 80% for 10 offered and 8 answered calls', async () => {
  await renderInsights(TEN_VISITS);

  expect(screen.getByRole('button', {name: 'Answer rate, 80%'})).toBeVisible();
});

it('shows the change against the previous period', async () => {
  await renderInsights([...TEN_VISITS, buildAnsweredVisit({enqueuedAt: TEST_TIME - 8 * DAY_MS})]);

  expect(screen.getByRole('button', {name: 'Answer rate, 80%, down 20 pts'})).toBeVisible();
});

it('shows a dash for a figure without data', async () => {
  await renderInsights([buildAbandonedVisit()]);

  expect(screen.getByRole('button', {name: 'Handle time, –'})).toBeVisible();
});

it('explains the formula of the pressed card', async () => {
  const {pressControl} = await renderInsights(TEN_VISITS);

  await pressControl('button', 'Abandoned, 20%');

  expect(screen.getByText('Abandoned calls ÷ offered calls')).toBeVisible();
  expect(screen.getByText('2 ÷ 10 = 20%')).toBeVisible();
});

it('reads the value under a touch on a chart', async () => {
  await renderInsights(TEN_VISITS);
  const chart = screen.getByLabelText('Answer rate chart');

  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 320}}});
  fireEvent(chart, 'responderGrant', {nativeEvent: {locationX: 310, locationY: 50}});

  expect(screen.getByText('Tue 12 Jan · 80%')).toBeVisible();
});

it('lists the values of a chart as text', async () => {
  const {pressControl} = await renderInsights(TEN_VISITS);

  await pressControl('button', 'Show Calls by hour as a table');

  expect(screen.getByText('8 of 10 answered')).toBeOnTheScreen();
});

describe('filters', () => {
  const visits = [
    buildAnsweredVisit({waitSeconds: 1}),
    buildAnsweredVisit({waitSeconds: 3, queueId: 'billing'}),
    buildAnsweredVisit({waitSeconds: 30, queueId: 'billing'}, {agentId: 'tom'}),
    buildAnsweredVisit({waitSeconds: 50, enqueuedAt: TEST_TIME - DAY_MS}, {agentId: 'tom'}),
  ];

  it('combines a queue with an agent', async () => {
    const {chooseFilter} = await renderInsights(visits);

    await chooseFilter(/^Queue,/, 'Billing');
    await chooseFilter(/^Agent,/, 'Tom Hale');

    expect(screen.getByRole('button', {name: 'Answer time, 0:30'})).toBeVisible();
  });

  it('remembers the period after a restart', async () => {
    const {chooseFilter, restartApp} = await renderInsights(visits);
    await chooseFilter(/^Dates,/, 'Yesterday');

    await restartApp();

    expect(screen.getByRole('button', {name: 'Answer time, 0:50'})).toBeVisible();
  });

  it('drops a queue that has been deleted', async () => {
    const {chooseFilter, backend} = await renderInsights(visits);
    await chooseFilter(/^Queue,/, 'Billing');

    await applyChange(() => backend.database.deleteDocument('workspaces/northwind/queues/billing'));

    expect(screen.getByRole('button', {name: 'Answer time, 0:21'})).toBeVisible();
  });

  it('limits an agent to their own figures', async () => {
    await renderInsights(visits, {member: {}});

    expect(screen.getByRole('button', {name: 'Answer time, 0:02'})).toBeVisible();
    expect(screen.queryByRole('button', {name: /^Agent/})).toBeNull();
  });
});

describe('a call on Monday at 23:30 in a New York workspace', () => {
  const timezone = 'America/New_York';
  const visit = buildAnsweredVisit({enqueuedAt: Date.parse('2027-01-12T04:30:00Z')});
  const call = buildCallWithVisits([visit], {policy: {...buildCall().policy, timezone}});
  const options = {workspace: {timezone}, documents: buildKpiDocuments([call])};

  it("is on Monday's cards", async () => {
    const {chooseFilter} = await renderInsights([], options);

    await chooseFilter(/^Dates,/, 'Yesterday');

    expect(screen.getByRole('button', {name: 'Answer rate, 100%'})).toBeVisible();
  });

  it('is on Monday in the heat map', async () => {
    const {pressControl} = await renderInsights([], options);

    await pressControl('button', 'Show Busiest times as a table');

    expect(screen.getByText('Monday 23:00–00:00')).toBeOnTheScreen();
  });

  it('is on Monday in the export', async () => {
    const {exportCsv} = await renderInsights([], options);

    expect(await exportCsv('By day')).toContain(
      '2027-01-11,Monday,All queues,All agents,America/New_York,1,1,',
    );
  });
});

it('exports names that begin like a formula as text', async () => {
  const names = ['=SUM(A1)', '+Sales', '-Support', '@Home'];
  const queues = names.map((name, index) => buildQueue({id: `queue-${index}`, name}));
  const {exportCsv} = await renderInsights(TEN_VISITS, {documents: {queues}});

  const csv = await exportCsv('By queue');

  expect(csv?.match(/^"'[^"]*"/gm)).toEqual([
    `"'+Sales"`,
    `"'-Support"`,
    `"'=SUM(A1)"`,
    `"'@Home"`,
  ]);
});

it('offers other dates when the period has no calls', async () => {
  await renderInsights([]);

  expect(screen.getByRole('button', {name: 'Change dates'})).toBeVisible();
});

describe('the link to the queue comparison', () => {
  it('names the busiest queue', async () => {
    await renderInsights(TEN_VISITS);

    expect(await screen.findByText('Support is busiest with 10 calls')).toBeVisible();
  });

  it('names none in a workspace with 100 queues', async () => {
    const queues = [buildQueue(), ...range(99).map(index => buildQueue({id: `queue-${index}`}))];

    await renderInsights(TEN_VISITS, {documents: {queues}});
    await advanceTime(SECOND_MS);

    expect(screen.getByText('Compare your queues')).toBeVisible();
  });
});
