import {screen} from '@testing-library/react-native';

import {buildRingingCall} from '@dev/builders/calls';
import {TEST_TIME} from '@dev/builders/workspace';
import {advanceTime, applyChange} from '@dev/testing/app';
import {renderAppWithCall} from '@dev/testing/app/renderAppWithCall';
import {HOUR_MS} from '@domain';

it('plays the ringtone and shows a notification', async () => {
  const {services} = await renderAppWithCall('ringing', buildRingingCall());

  expect(services.callAudio.activeTone.getValue()).toBe('ringtone');
  expect(services.notifications.incomingCall?.title).toBe('Lena Weber');
});

it('shows the menu path', async () => {
  const menuPath = [
    {menuId: 'main', nodeId: 'root', nodeName: 'Main menu', digit: '3'},
    {menuId: 'main', nodeId: 'help', nodeName: 'Help', digit: '1'},
  ];

  await renderAppWithCall('ringing', buildRingingCall({menuPath}));

  expect(screen.getByText('Main menu › 3 Help › 1 Support')).toBeVisible();
});

it('shows who last spoke to the caller', async () => {
  const previousCall = {
    callId: 'call-0',
    at: TEST_TIME - 2 * HOUR_MS,
    agentId: 'tom',
    agentName: 'Tom Hale',
    queueName: null,
    durationSeconds: 60,
    disposition: null,
  };

  await renderAppWithCall('ringing', buildRingingCall({previousCall}));

  expect(screen.getByText('Spoke with Tom Hale')).toBeVisible();
});

it('connects audio on Answer', async () => {
  const {user, backend, services} = await renderAppWithCall('ringing', buildRingingCall());

  await user.press(screen.getByRole('button', {name: 'Answer'}));

  expect(backend.getCommandInputs('answerCall')).toEqual([{callId: 'call-1', offerId: 'offer-1'}]);
  expect(services.voice.sessions).toMatchObject([{token: 'answer'}]);
});

it('answers from the notification', async () => {
  const {services} = await renderAppWithCall('ringing', buildRingingCall());

  await applyChange(() => services.notifications.pressCallAction('answer'));

  expect(services.voice.sessions).toMatchObject([{token: 'answer'}]);
});

it('rings again after a restart', async () => {
  const {services, restartApp} = await renderAppWithCall('ringing', buildRingingCall());

  await restartApp();

  expect(services.callAudio.activeTone.getValue()).toBe('ringtone');
  expect(services.notifications.incomingCall?.title).toBe('Lena Weber');
});

it('answers the same offer after a restart', async () => {
  const {user, backend, restartApp} = await renderAppWithCall('ringing', buildRingingCall());
  await restartApp();

  await user.press(screen.getByRole('button', {name: 'Answer'}));

  expect(backend.getCommandInputs('answerCall')).toEqual([{callId: 'call-1', offerId: 'offer-1'}]);
});

it('declines the offer', async () => {
  const {user, backend} = await renderAppWithCall('ringing', buildRingingCall());

  await user.press(screen.getByRole('button', {name: 'Decline'}));

  expect(backend.getCommandInputs('declineCall')).toEqual([{callId: 'call-1', offerId: 'offer-1'}]);
});

it('does not answer without the microphone', async () => {
  const {user, backend, services} = await renderAppWithCall('ringing', buildRingingCall());
  await applyChange(() => services.permissions.setStatus('microphone', 'blocked'));

  await user.press(screen.getByRole('button', {name: 'Answer'}));

  expect(backend.getCommandInputs('answerCall')).toEqual([]);
});

it('stops ringing and closes when the caller hangs up', async () => {
  const {services, commitCall} = await renderAppWithCall('ringing', buildRingingCall());

  await commitCall(null, buildRingingCall({offer: null, state: 'missed'}));

  expect(services.callAudio.activeTone.getValue()).toBeNull();
  expect(services.notifications.incomingCall).toBeNull();
  expect(screen.getByRole('heading', {name: 'Northwind'})).toBeVisible();
});

it('shows a call that rings again while its listener is in backoff', async () => {
  const {backend, commitCall} = await renderAppWithCall('ringing', buildRingingCall());
  await applyChange(() => backend.failReads('calls', 'permissionDenied'));
  await commitCall(null, buildRingingCall({offer: null}));
  await advanceTime(20_000);
  backend.failReads('calls', null);

  await commitCall('ringing', buildRingingCall());

  expect(screen.getByRole('button', {name: 'Answer'})).toBeVisible();
});

it('stops the ringtone after 20 s without a connection', async () => {
  const {services, setOnline} = await renderAppWithCall('ringing', buildRingingCall());
  await setOnline(false);

  await advanceTime(20_000);

  expect(services.callAudio.activeTone.getValue()).toBeNull();
});
