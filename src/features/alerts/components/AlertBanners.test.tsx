import {screen} from '@testing-library/react-native';

import {buildAlert} from '@dev/builders/supervision';
import {TEST_TIME} from '@dev/builders/workspace';
import {applyChange, renderScreen} from '@dev/testing/app';
import {HOUR_MS, type User} from '@domain';

import {GlobalAlertBanner} from './AlertBanners';
import {AlertNotifications} from './AlertNotifications';

const SUPERVISOR: Partial<User> = {id: 'sofia', role: 'supervisor'};
const AGENT_ON_CALL: Partial<User> = {activeCallId: 'call-1', activity: 'onCall'};

function Announcements() {
  return (
    <>
      <AlertNotifications />
      <GlobalAlertBanner />
    </>
  );
}

function renderAlert(member: Partial<User>, alert = buildAlert()) {
  return renderScreen(Announcements, {member, documents: {alerts: [alert]}});
}

it('shows the advice to the agent, even once the alert is acknowledged', async () => {
  await renderAlert(AGENT_ON_CALL, buildAlert({state: 'acknowledged'}));

  expect(screen.getByRole('alert')).toHaveTextContent(/You said “guarantee”.*Offer the trial/);
});

it('withdraws the banner and notification when another supervisor acknowledges', async () => {
  const {backend, services} = await renderAlert(SUPERVISOR);
  expect(services.notifications.displayed).toMatchObject([{title: 'Maya said “guarantee”'}]);

  await applyChange(() => backend.updateDocument('alerts', 'alert-1', {state: 'acknowledged'}));

  expect(screen.queryByRole('alert')).toBeNull();
  expect(services.notifications.displayed).toEqual([]);
});

it('keeps a dismissed banner hidden after a restart', async () => {
  const {user, restartApp} = await renderAlert(SUPERVISOR);
  await user.press(screen.getByRole('button', {name: 'Dismiss'}));

  await restartApp();

  expect(screen.queryByRole('alert')).toBeNull();
});

it('announces nothing for an old open alert', async () => {
  const {services} = await renderAlert(SUPERVISOR, buildAlert({raisedAt: TEST_TIME - HOUR_MS}));

  expect(screen.queryByRole('alert')).toBeNull();
  expect(services.notifications.displayed).toEqual([]);
});

it('opens an ended call at the hit', async () => {
  const {user, openedRoutes} = await renderAlert(SUPERVISOR);

  await user.press(screen.getByRole('button', {name: 'View'}));

  expect(openedRoutes).toEqual([{name: 'CallDetail', params: {callId: 'call-1', startMs: 10_000}}]);
});
