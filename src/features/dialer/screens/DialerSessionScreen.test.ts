import {screen} from '@testing-library/react-native';

import {
  buildDialerAgent,
  buildDialerLead,
  buildDialerSession,
  buildDialerStatus,
  TEST_SESSION_ID,
} from '@dev/builders/dialer';
import {buildCrmLookup, buildIntegration} from '@dev/builders/integrations';
import {buildPhoneNumber, TEST_TIME} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';
import type {AppFixtureOptions} from '@dev/testing/app/createAppFixture';
import {HOUR_MS, type SalePrediction} from '@domain';
import {callFeature} from '@features/call';

import {DialerSessionScreen} from './DialerSessionScreen';

function renderSession({documents, ...options}: AppFixtureOptions = {}) {
  return renderScreen(DialerSessionScreen, {
    ...options,
    params: {sessionId: TEST_SESSION_ID},
    features: [callFeature],
    documents: {
      numbers: [buildPhoneNumber()],
      dialerSessions: [buildDialerSession()],
      dialerStatuses: [buildDialerStatus()],
      ...documents,
    },
  });
}

function renderPreview(
  prediction: SalePrediction | null,
  documents?: AppFixtureOptions['documents'],
) {
  const lead = buildDialerLead({state: 'reserved', agentId: 'maya', prediction});
  return renderSession({
    documents: {dialerAgents: [buildDialerAgent()], dialerLeads: [lead], ...documents},
  });
}

describe('DialerSessionScreen', () => {
  it('says that all 4 leads are outside calling hours, and when dialing resumes', async () => {
    const wait = {reason: 'outsideHours', resumesAt: TEST_TIME + 8 * HOUR_MS} as const;

    await renderSession({
      workspace: {timezone: 'Europe/London'},
      documents: {dialerStatuses: [buildDialerStatus({wait, outsideHoursCount: 4})]},
    });

    expect(screen.getByText('4 leads are outside calling hours')).toBeVisible();
    expect(screen.getByText('Dialing resumes in 8 h, at 23:00 London time.')).toBeVisible();
  });

  it('says when a slowed session returns to its ratio', async () => {
    const counters = {dialed: 86, connected: 31, abandoned: 1, converted: 0};

    await renderSession({
      documents: {dialerSessions: [buildDialerSession({mode: 'auto', dialRatio: 3, counters})]},
    });

    expect(screen.getByText(/Back to 3× after 8 more connected calls/)).toBeVisible();
  });

  it('shows the probability with its main reason', async () => {
    await renderPreview({
      probability: 0.64,
      reason: {source: 'agent', feature: 'tag:retail', isPositive: true},
    });

    expect(screen.getByText('64%')).toBeVisible();
    expect(screen.getByText('You close more retail leads than the team.')).toBeVisible();
  });

  it('says that the model is still learning', async () => {
    await renderPreview(null);

    expect(screen.getByText('Still learning')).toBeVisible();
  });

  it('shows the lead’s newest deal from the CRM', async () => {
    await renderPreview(null, {integrations: [buildIntegration()], crmLookups: [buildCrmLookup()]});

    expect(await screen.findByText('Annual plan, 40 seats')).toBeVisible();
  });

  it('stops at once from a pause that waits for ringing calls', async () => {
    const {user, backend} = await renderSession({
      documents: {dialerAgents: [buildDialerAgent({mode: 'auto', state: 'draining'})]},
    });

    await user.press(screen.getByRole('button', {name: 'Stop now'}));

    expect(backend.getCommandInputs('pauseDialing')).toEqual([{isImmediate: true}]);
  });

  it('cannot be started without the dialer in the plan', async () => {
    await renderSession({plan: {features: []}});

    expect(screen.getByText('Reach more leads')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Start dialing'})).toBeNull();
  });
});

it('lets an admin open the Plan screen when the plan lacks the dialer', async () => {
  const {user, openedRoutes} = await renderSession({plan: {features: []}, member: {role: 'admin'}});

  await user.press(screen.getByRole('button', {name: 'See plans'}));

  expect(openedRoutes).toEqual([{name: 'Plan'}]);
});
