import {screen} from '@testing-library/react-native';

import {buildCallback} from '@dev/builders/calls';
import {
  buildAbandonedVisit,
  buildAnsweredVisit,
  buildCallWithVisits,
  buildKpiDocuments,
} from '@dev/builders/kpis';
import {buildPhoneNumber, TEST_TIME} from '@dev/builders/workspace';
import {renderScreen, type RenderScreenOptions} from '@dev/testing/app';
import {DAY_MS, MINUTE_MS, WORKSPACE_KPI_SCOPE, type Call} from '@domain';
import {callFeature} from '@features/call';

import {KpiCallsScreen} from './KpiCallsScreen';

function buildAbandonedCall(overrides: Partial<Call> = {}): Call {
  return buildCallWithVisits([buildAbandonedVisit()], overrides);
}

function renderAbandonedCalls(calls: Call[], documents: RenderScreenOptions['documents'] = {}) {
  return renderScreen(KpiCallsScreen, {
    params: {
      scope: WORKSPACE_KPI_SCOPE,
      range: {startDate: '2027-01-12', endDate: '2027-01-12'},
      selection: {category: 'abandoned'},
    },
    member: {role: 'supervisor'},
    features: [callFeature],
    documents: {...documents, ...buildKpiDocuments(calls)},
  });
}

it("lists exactly the range's abandoned callers, each with Call back", async () => {
  await renderAbandonedCalls([
    ...['Ana', 'Jonas', 'Priya'].map(name => buildAbandonedCall({id: name, contactName: name})),
    buildCallWithVisits([buildAnsweredVisit()], {id: 'answered'}),
    buildCallWithVisits([buildAbandonedVisit({enqueuedAt: TEST_TIME - DAY_MS})], {id: 'yesterday'}),
  ]);

  expect(screen.getAllByRole('button', {name: /^Call back (Ana|Jonas|Priya)$/})).toHaveLength(3);
  expect(screen.queryByText('Lena Weber')).toBeNull();
});

it.each([
  ['the number that the customer dialed', [buildPhoneNumber()], 'london'],
  ['the default number if that one was released', [], null],
])('calls back from %s', async (_title, numbers, callerIdNumberId) => {
  const {user, backend} = await renderAbandonedCalls([buildAbandonedCall()], {numbers});

  await user.press(screen.getByRole('button', {name: 'Call back Lena Weber'}));

  expect(backend.getCommandInputs('placeCall')).toMatchObject([
    {to: '+491713920012', callerIdNumberId},
  ]);
});

it("claims the caller's open callback instead of placing a second call", async () => {
  const callbacks = [buildCallback({id: 'open'})];
  const {user, backend} = await renderAbandonedCalls([buildAbandonedCall()], {callbacks});

  await user.press(screen.getByRole('button', {name: 'Call back Lena Weber'}));

  expect(backend.getCommandInputs('claimCallback')).toMatchObject([{callbackId: 'open'}]);
});

it('has no Call back for a withheld number', async () => {
  await renderAbandonedCalls([buildAbandonedCall({contactName: null, customerPhone: null})]);

  expect(screen.getByText('Withheld number')).toBeVisible();
  expect(screen.queryByRole('button', {name: /Call back/})).toBeNull();
});

it('disables Call back while offline', async () => {
  const {setOnline} = await renderAbandonedCalls([buildAbandonedCall()]);

  await setOnline(false);

  expect(screen.getByRole('button', {name: /Call back/})).toBeDisabled();
});

it('marks only the caller whom someone has reached since', async () => {
  const buildTimeFields = (minutesAgo: number) => ({
    enqueuedAt: TEST_TIME - minutesAgo * MINUTE_MS,
  });
  await renderAbandonedCalls([
    buildCallWithVisits([buildAbandonedVisit(buildTimeFields(30))], {id: 'reached'}),
    buildCallWithVisits([buildAnsweredVisit(buildTimeFields(20))], {id: 'answered'}),
    buildCallWithVisits([buildAbandonedVisit(buildTimeFields(10))], {id: 'unreached'}),
  ]);

  expect(screen.getAllByText('Reached 20 min ago')).toHaveLength(1);
});
