import {screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';

import {TEST_TIME} from '@dev/builders/workspace';
import {advanceTime, applyChange, renderScreen, type RenderScreenOptions} from '@dev/testing/app';

import {PresenceBackground} from './components/PresenceBackground';
import {PresenceBanners} from './components/PresenceBanners';
import {StatusControl} from './components/StatusControl';

function Presence() {
  return (
    <>
      <PresenceBackground />
      <StatusControl />
      <PresenceBanners />
    </>
  );
}

function renderAvailableAgent(deviceId = 'device-1', options?: RenderScreenOptions) {
  return renderScreen(Presence, {
    member: {status: 'available', requestedStatus: 'available'},
    documents: {heartbeats: {maya: {deviceId, deviceName: 'Tablet', at: TEST_TIME}}},
    ...options,
  });
}

describe('status', () => {
  it('writes requestedStatus and a heartbeat from this device', async () => {
    const {user, backend} = await renderScreen(Presence);

    await user.press(screen.getByRole('radio', {name: 'Available'}));

    expect(backend.getDocument('users', 'maya')?.requestedStatus).toBe('available');
    expect(backend.getDocument('heartbeats', 'maya')?.deviceId).toBe('device-1');
  });

  it('leaves the calls on an active device before the heartbeat has loaded', async () => {
    const {user, backend} = await renderAvailableAgent('tablet', {
      prepare: ({backend: {database}}) => {
        const subscribeToDocument = database.subscribeToDocument.bind(database);
        database.subscribeToDocument = (path, observer) =>
          path.includes('/heartbeats/') ? noop : subscribeToDocument(path, observer);
      },
    });

    await user.press(screen.getByRole('radio', {name: 'Away'}));

    expect(backend.getDocument('users', 'maya')?.requestedStatus).toBe('away');
    expect(backend.getDocument('heartbeats', 'maya')?.deviceId).toBe('tablet');
  });

  it('stays offline when the microphone is refused', async () => {
    const {user, backend, services} = await renderScreen(Presence);
    services.permissions.statuses.microphone = 'requestable';
    services.permissions.promptResult = 'blocked';

    await user.press(screen.getByRole('radio', {name: 'Available'}));

    expect(backend.getDocument('users', 'maya')?.requestedStatus).toBe('offline');
    expect(screen.getByText('Microphone is off')).toBeVisible();
  });

  it('becomes available with a warning when notifications are refused', async () => {
    const {user, backend, services} = await renderScreen(Presence);
    await applyChange(() => services.permissions.setStatus('notifications', 'blocked'));

    await user.press(screen.getByRole('radio', {name: 'Available'}));

    expect(backend.getDocument('users', 'maya')?.requestedStatus).toBe('available');
    expect(screen.getByText(/only while the app is open/)).toBeVisible();
  });

  it('explains a ring timeout on screen and in a notification', async () => {
    const {backend, services} = await renderAvailableAgent();

    await applyChange(() =>
      backend.updateDocument('users', 'maya', {
        requestedStatus: 'away',
        statusReason: 'ringTimeout',
      }),
    );

    const title = 'You missed a call, so you’re Away';
    expect(screen.getByText(title)).toBeVisible();
    expect(services.notifications.displayed).toMatchObject([{title}]);
  });

  it('warns on a device that suspends background apps', async () => {
    await renderAvailableAgent('device-1', {
      prepare: ({services}) => (services.device.suspendsInBackground = true),
    });

    expect(screen.getByText('Keep Dialtide open')).toBeVisible();
  });
});

describe('heartbeat', () => {
  it('repeats every 20 s', async () => {
    const {backend} = await renderAvailableAgent();

    await advanceTime(59_000);

    expect(backend.getDocument('heartbeats', 'maya')?.at).toBe(TEST_TIME + 40_000);
  });

  it('pauses while the server is unreachable', async () => {
    const {backend} = await renderAvailableAgent();
    await applyChange(() => backend.database.setConnected(false));

    await advanceTime(20_000);

    expect(backend.getDocument('heartbeats', 'maya')?.at).toBe(TEST_TIME);
  });

  it('resumes presence after a heartbeat timeout', async () => {
    const {backend, setOnline} = await renderAvailableAgent();
    await setOnline(false);
    backend.updateDocument('users', 'maya', {status: 'offline', statusReason: 'heartbeatTimeout'});

    await setOnline(true);

    expect(backend.getCommandInputs('resumePresence')).toEqual([{}]);
  });

  it('leaves the calls with another device until the user takes over', async () => {
    const {user, backend} = await renderAvailableAgent('device-2');

    await advanceTime(20_000);
    expect(backend.getDocument('heartbeats', 'maya')?.deviceId).toBe('device-2');

    await user.press(screen.getByRole('button', {name: 'Use this phone'}));
    expect(backend.getDocument('heartbeats', 'maya')?.deviceId).toBe('device-1');
  });
});

describe('foreground service', () => {
  it('runs while the user is available', async () => {
    const {services} = await renderAvailableAgent();

    expect(services.notifications.foregroundService?.title).toBe('Available');
  });

  it('stops when the user goes offline', async () => {
    const {user, services} = await renderAvailableAgent();

    await user.press(screen.getByRole('radio', {name: 'Offline'}));

    expect(services.notifications.foregroundService).toBeNull();
  });

  it('stops at sign-out', async () => {
    const {backend, services} = await renderAvailableAgent();

    await applyChange(() => backend.auth.signOut());

    expect(services.notifications.foregroundService).toBeNull();
  });
});
