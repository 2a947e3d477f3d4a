import {screen} from '@testing-library/react-native';

import {
  buildAbandonedVisit,
  buildAnsweredVisit,
  buildCallRing,
  buildCallsOfVisits,
  buildKpiDocuments,
} from '@dev/builders/kpis';
import {buildUser} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';

import {KpiComparisonScreen} from './KpiComparisonScreen';

const CALLS = buildCallsOfVisits([
  buildAnsweredVisit({}, {agentId: 'maya', talkSeconds: 40}),
  buildAnsweredVisit({}, {agentId: 'removed', talkSeconds: 100}),
  buildAbandonedVisit({rings: [buildCallRing({agentId: 'tom', result: 'timedOut'})]}),
]);

function renderAgentComparison() {
  return renderScreen(KpiComparisonScreen, {
    params: {dimension: 'agent'},
    member: {role: 'supervisor'},
    documents: {users: [buildUser({id: 'tom', name: 'Tom Hale'})], ...buildKpiDocuments(CALLS)},
  });
}

it('shows the chosen figure for each agent', async () => {
  const {user} = await renderAgentComparison();

  await user.press(screen.getByRole('radio', {name: 'Missed rings'}));

  expect(screen.getByLabelText(/^Tom Hale, 1,/)).toBeVisible();
  expect(screen.getByLabelText(/^Maya Okafor, 0,/)).toBeVisible();
});

it('keeps the calls of a removed member', async () => {
  await renderAgentComparison();

  expect(screen.getByLabelText(/^Former member, 1,/)).toBeVisible();
});
