import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, applyChange, renderScreen} from '@dev/testing/app';
import {messagesFeature} from '@features/messages';
import {darkTheme} from '@shared/theme';

import {AppearanceScreen} from './screens/AppearanceScreen';
import {AudioSettingsScreen} from './screens/AudioSettingsScreen';
import {DiagnosticsScreen} from './screens/DiagnosticsScreen';
import {NotificationSettingsScreen} from './screens/NotificationSettingsScreen';
import {SettingsTab} from './screens/SettingsTab';

describe('the microphone test', () => {
  async function startMicrophoneTest() {
    const result = await renderScreen(AudioSettingsScreen);
    await result.user.press(screen.getByRole('button', {name: 'Test microphone'}));
    return result;
  }

  it('confirms a speech level', async () => {
    const {services} = await startMicrophoneTest();

    await applyChange(() => services.microphoneMeter.levels.emit(0.6));

    expect(screen.getByText('We can hear you')).toBeOnTheScreen();
  });

  it('reports silence after 10 seconds', async () => {
    await startMicrophoneTest();

    await advanceTime(10_000);

    expect(screen.getByText(/We didn’t hear anything/)).toBeOnTheScreen();
  });

  it('does not report silence when it is stopped early', async () => {
    const {user} = await startMicrophoneTest();

    await user.press(screen.getByRole('button', {name: 'Stop test'}));

    expect(screen.getByText('Check that callers will hear you')).toBeOnTheScreen();
  });

  it('releases the microphone when a call rings', async () => {
    const {backend, services} = await startMicrophoneTest();
    expect(services.microphoneMeter.isMetering).toBe(true);

    await applyChange(() => backend.updateDocument('users', 'maya', {activeCallId: 'call'}));

    expect(services.microphoneMeter.isMetering).toBe(false);
  });
});

it('shares the diagnostics log without the device name', async () => {
  const {user, services} = await renderScreen(DiagnosticsScreen);

  await user.press(screen.getByRole('button', {name: 'Share log'}));

  expect(services.files.sharedTexts).toEqual([
    'Dialtide 1.0.0 (1), Pixel 9, Android 16\n2027-01-12T15:00:00.000Z appStarted',
  ]);
});

it('saves a new profile name', async () => {
  const {user, backend} = await renderScreen(SettingsTab, {features: [messagesFeature]});
  await user.press(screen.getByRole('button', {name: /Maya Okafor/}));
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Maya Hale');

  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(backend.getDocument('users', 'maya')?.name).toBe('Maya Hale');
});

it('keeps only the toggled notification kind disabled after a restart', async () => {
  const {restartApp} = await renderScreen(NotificationSettingsScreen);

  fireEvent(screen.getByRole('switch', {name: 'New texts'}), 'valueChange', false);
  await restartApp();

  expect(screen.getByRole('switch', {checked: false})).toHaveAccessibleName('New texts');
});

it('applies the dark theme', async () => {
  const {user} = await renderScreen(AppearanceScreen);

  await user.press(screen.getByRole('radio', {name: /^Dark/}));

  expect(screen.getByText('Appearance')).toHaveStyle({color: darkTheme.colors.text});
});
