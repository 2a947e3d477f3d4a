import {screen} from '@testing-library/react-native';

import {
  buildAnsweredVisit,
  buildCallsOfVisits,
  buildKpiDocuments,
  repeatVisit,
} from '@dev/builders/kpis';
import {buildQueue, TEST_TIME} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';
import {HOUR_MS, type CallVisit} from '@domain';

import {StaffingScreen} from './StaffingScreen';

function buildPreviousHourVisit(overrides: Partial<CallVisit>): CallVisit {
  const handling = {talkSeconds: 280, wrapUpSeconds: 20};
  return buildAnsweredVisit({enqueuedAt: TEST_TIME - HOUR_MS, ...overrides}, handling);
}

/** Support has 4 erlangs, for which 5 agents reach 48% and 7 reach 89%. */
const VISITS = [
  ...repeatVisit(24, buildPreviousHourVisit({waitSeconds: 10})),
  ...repeatVisit(24, buildPreviousHourVisit({waitSeconds: 60})),
  buildPreviousHourVisit({queueId: 'billing', waitSeconds: 10}),
];

function renderStaffing(visits: CallVisit[]) {
  return renderScreen(StaffingScreen, {
    member: {role: 'supervisor'},
    documents: {
      queues: [buildQueue({id: 'billing', name: 'Billing'}), buildQueue()],
      ...buildKpiDocuments(buildCallsOfVisits(visits)),
    },
  });
}

it('opens with the advice for the understaffed queue', async () => {
  await renderStaffing(VISITS);

  expect(await screen.findByText('Add 2 agents, 14:00–\u206015:00')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Support'})).toBeChecked();
});

it('shows the result of the selected queue', async () => {
  const {user} = await renderStaffing(VISITS);

  await user.press(await screen.findByRole('radio', {name: 'Billing'}));

  expect(screen.getByText('Every hour met its target')).toBeOnTheScreen();
});

it('gives no advice without calls', async () => {
  await renderStaffing([]);

  expect(await screen.findByText('Not enough calls yet')).toBeOnTheScreen();
});
