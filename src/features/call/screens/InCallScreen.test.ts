import {screen} from '@testing-library/react-native';
import {delay} from 'es-toolkit';

import {buildActiveCall, buildAppLeg, buildCall} from '@dev/builders/calls';
import {buildVoiceSession} from '@dev/builders/voiceSession';
import {advanceTime, applyChange} from '@dev/testing/app';
import {renderAppWithCall} from '@dev/testing/app/renderAppWithCall';

describe('a connected call', () => {
  it('counts the talk time', async () => {
    await renderAppWithCall('onCall', buildActiveCall());

    await advanceTime(65_000);

    expect(screen.getByText('Support · 1:05')).toBeVisible();
  });

  it('switches to the speaker', async () => {
    const {user, services} = await renderAppWithCall('onCall', buildActiveCall());

    await user.press(screen.getByRole('switch', {name: 'Speaker'}));

    expect(services.callAudio.routes.getValue().selected).toBe('speaker');
  });

  it('lists the audio routes when a Bluetooth headset is connected', async () => {
    const {user, services} = await renderAppWithCall('onCall', buildActiveCall());
    const {routes} = services.callAudio;
    await applyChange(() =>
      routes.setValue({available: ['earpiece', 'speaker', 'bluetooth'], selected: 'bluetooth'}),
    );

    await user.press(screen.getByRole('button', {name: 'Bluetooth'}));
    await user.press(await screen.findByRole('radio', {name: 'Phone'}));

    expect(routes.getValue().selected).toBe('earpiece');
  });

  it('resumes a held call', async () => {
    const {user, backend} = await renderAppWithCall('onCall', buildActiveCall({state: 'hold'}));

    await user.press(screen.getByRole('switch', {name: 'Hold', checked: true}));

    expect(backend.getCommandInputs('setCallHold')).toEqual([{callId: 'call-1', isHeld: false}]);
  });

  it('pauses the recording', async () => {
    const {user, backend} = await renderAppWithCall('onCall', buildActiveCall());

    await user.press(screen.getByRole('button', {name: 'Pause recording'}));

    expect(backend.getCommandInputs('setRecordingPaused')).toMatchObject([{isPaused: true}]);
  });

  it('sends a digit only after the previous request has finished', async () => {
    const {user, backend} = await renderAppWithCall('onCall', buildActiveCall(), {
      commands: {sendCallDigits: () => delay(1000)},
    });
    await user.press(screen.getByRole('button', {name: 'Keypad'}));

    await user.press(await screen.findByRole('button', {name: '4'}));
    await user.press(screen.getByRole('button', {name: '#'}));
    expect(backend.getCommandInputs('sendCallDigits')).toMatchObject([{digits: '4'}]);

    await advanceTime(1000);
    expect(backend.getCommandInputs('sendCallDigits')).toMatchObject([
      {digits: '4'},
      {digits: '#'},
    ]);
  });

  it('returns from the bar of a minimized call', async () => {
    const {user} = await renderAppWithCall('onCall', buildActiveCall());

    await user.press(screen.getByRole('button', {name: 'Minimize'}));
    await user.press(screen.getByRole('button', {name: /On a call with Lena Weber/}));

    expect(screen.getByRole('button', {name: 'End call'})).toBeVisible();
  });

  it('refuses sign-out', async () => {
    const {user} = await renderAppWithCall('onCall', buildActiveCall());
    await user.press(screen.getByRole('button', {name: 'Minimize'}));
    await user.press(screen.getByRole('tab', {name: 'Settings'}));

    await user.press(screen.getByRole('button', {name: 'Sign out'}));

    expect(screen.getByRole('alert')).toHaveTextContent(/Finish your call/);
  });
});

describe('an outbound call', () => {
  const ringingCall = buildCall({
    direction: 'outbound',
    appLegs: [buildAppLeg()],
    customerLeg: {id: 'call-1', state: 'ringing'},
  });

  it('says that it is ringing', async () => {
    await renderAppWithCall('onCall', ringingCall);

    expect(screen.getByText('Ringing…')).toBeVisible();
  });

  it.each([
    ['busy', 'Line busy'],
    ['noAnswer', 'No answer'],
    ['failed', 'Call failed'],
  ] as const)('explains endReason %s', async (endReason, expectedTitle) => {
    const {commitCall} = await renderAppWithCall('onCall', ringingCall);

    await commitCall(null, buildCall({direction: 'outbound', endReason}));

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  it('redials from the same caller ID', async () => {
    const {user, backend, commitCall} = await renderAppWithCall('onCall', ringingCall, {
      commands: {placeCall: () => buildVoiceSession()},
    });
    await commitCall(null, buildCall({direction: 'outbound', endReason: 'busy'}));

    await user.press(screen.getByRole('button', {name: 'Call again'}));

    expect(backend.getCommandInputs('placeCall')).toMatchObject([
      {to: '+491713920012', callerIdNumberId: 'london'},
    ]);
  });
});
