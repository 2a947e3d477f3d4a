import {screen} from '@testing-library/react-native';

import {VoiceError} from '@core/voice';
import {buildActiveCall, buildAppLeg, buildRingingCall, buildWrapUpCall} from '@dev/builders/calls';
import {advanceTime, applyChange} from '@dev/testing/app';
import {renderAppWithCall} from '@dev/testing/app/renderAppWithCall';

it('reconnects after a restart', async () => {
  const {services, restartApp} = await renderAppWithCall('onCall', buildActiveCall());

  await restartApp();

  expect(services.voice.sessions).toHaveLength(2);
  expect(services.voice.state.getValue()).toBe('connected');
});

it('stays muted across a reconnect', async () => {
  const {user, services} = await renderAppWithCall('onCall', buildActiveCall());
  await user.press(screen.getByRole('switch', {name: 'Mute'}));

  await applyChange(() => services.voice.state.setValue('lost'));

  expect(services.voice.state.getValue()).toBe('connected');
  expect(services.voice.isMuted).toBe(true);
});

it('stays muted across a restart', async () => {
  const {user, services, restartApp} = await renderAppWithCall('onCall', buildActiveCall());
  await user.press(screen.getByRole('switch', {name: 'Mute'}));

  await restartApp();

  expect(services.voice.isMuted).toBe(true);
  expect(screen.getByRole('switch', {name: 'Mute'})).toBeChecked();
});

it('answers the next call unmuted', async () => {
  const {user, services, commitCall} = await renderAppWithCall('onCall', buildActiveCall());
  await user.press(screen.getByRole('switch', {name: 'Mute'}));
  await commitCall('ringing', buildRingingCall({id: 'call-2'}));

  await user.press(screen.getByRole('button', {name: 'Answer'}));

  expect(services.voice.isMuted).toBe(false);
});

it('retries a failed reconnect', async () => {
  const {voice} = (await renderAppWithCall('onCall', buildActiveCall())).services;
  voice.connectError = new VoiceError('connectionFailed', 'ICE failed');
  await applyChange(() => voice.state.setValue('lost'));
  voice.connectError = null;

  await advanceTime(1000);

  expect(voice.state.getValue()).toBe('connected');
});

it('releases the microphone and the audio session when the call ends', async () => {
  const {services, commitCall} = await renderAppWithCall('onCall', buildActiveCall());

  await commitCall('wrapUp', buildWrapUpCall());

  expect(services.voice.state.getValue()).toBe('idle');
  expect(services.callAudio.isSessionActive).toBe(false);
});

it('closes audio for a leg that no snapshot ever reports', async () => {
  const {user, services} = await renderAppWithCall('ringing', buildRingingCall());
  await user.press(screen.getByRole('button', {name: 'Answer'}));

  await advanceTime(15_000);

  expect(services.voice.state.getValue()).toBe('idle');
});

it('connects a monitor leg without opening the call screen', async () => {
  const call = buildActiveCall({appLegs: [buildAppLeg({monitorMode: 'listen'})], visits: []});

  const {services} = await renderAppWithCall('monitoring', call);

  expect(services.voice.state.getValue()).toBe('connected');
  expect(screen.getByRole('heading', {name: 'Northwind'})).toBeVisible();
});

it('leaves a standing leg connected when its call ends', async () => {
  const call = buildActiveCall({appLegs: [buildAppLeg({standingReference: 'dialer'})]});
  const {services, commitCall} = await renderAppWithCall('onCall', call, {
    prepare: fixture => fixture.services.voice.state.setValue('connected'),
  });

  await commitCall('wrapUp', buildWrapUpCall());

  expect(services.voice.state.getValue()).toBe('connected');
});

it('starts a call on the route that is selected in the audio settings', async () => {
  const {user, services, commitCall} = await renderAppWithCall(null, buildWrapUpCall());
  await user.press(screen.getByRole('tab', {name: 'Settings'}));
  await user.press(screen.getByRole('button', {name: 'Audio'}));
  await user.press(screen.getByRole('radio', {name: /^Speaker/}));
  await commitCall('ringing', buildRingingCall({id: 'call-2'}));

  await user.press(screen.getByRole('button', {name: 'Answer'}));

  expect(services.callAudio.routes.getValue().selected).toBe('speaker');
});
