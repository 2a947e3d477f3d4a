import {screen} from '@testing-library/react-native';

import {buildVoiceSession} from '@dev/builders/voiceSession';
import {applyChange, renderAppHook, type RenderScreenOptions} from '@dev/testing/app';

import {callFeature, useStartCall} from '..';

const CUSTOMER_PHONE = '+491713920012';

function renderStartCall(options?: RenderScreenOptions) {
  return renderAppHook(useStartCall, {
    features: [callFeature],
    commands: {placeCall: () => buildVoiceSession('outbound')},
    ...options,
  });
}

it('connects the session of a placed call on this device', async () => {
  const {result, backend, services} = await renderStartCall();

  await applyChange(() => result.current.placeCall(CUSTOMER_PHONE));

  expect(services.voice.sessions).toMatchObject([{token: 'outbound'}]);
  expect(backend.getDocument('heartbeats', 'maya')?.deviceId).toBe('device-1');
});

it('repeats the request once the user confirms a call outside calling hours', async () => {
  const {result, user, backend} = await renderStartCall();
  backend.failCommand('placeCall', 'outsideCallingHours');
  await applyChange(() => {
    void result.current.placeCall(CUSTOMER_PHONE);
  });

  await user.press(screen.getByRole('button', {name: 'Call anyway'}));

  expect(backend.getCommandInputs('placeCall')).toMatchObject([
    {callId: 'generated-1', isOutsideHoursConfirmed: false},
    {callId: 'generated-1', isOutsideHoursConfirmed: true},
  ]);
});

it('is blocked while offline', async () => {
  const {result, setOnline} = await renderStartCall();

  await setOnline(false);

  expect(result.current.callingBlock).toBe('offline');
});

it('is blocked while the microphone is denied', async () => {
  const {result, services} = await renderStartCall();

  await applyChange(() => services.permissions.setStatus('microphone', 'blocked'));

  expect(result.current.callingBlock).toBe('microphoneDenied');
});

it('sends no request during another call', async () => {
  const {result, backend} = await renderStartCall({member: {activeCallId: 'call-1'}});

  await applyChange(() => result.current.placeCall(CUSTOMER_PHONE));

  expect(result.current.error?.code).toBe('alreadyInCall');
  expect(backend.getCommandInputs('placeCall')).toEqual([]);
});
