import {screen} from '@testing-library/react-native';

import {buildVoicemail} from '@dev/builders/calls';
import {buildVoiceSession} from '@dev/builders/voiceSession';
import {renderScreen} from '@dev/testing/app';
import type {Voicemail} from '@domain';
import {callFeature} from '@features/call';

import {VoicemailsScreen} from './VoicemailsScreen';

function renderVoicemails(fields: Partial<Voicemail>, params?: {voicemailId: string}) {
  return renderScreen(VoicemailsScreen, {
    params,
    features: [callFeature],
    documents: {voicemails: [buildVoicemail(fields)]},
    commands: {placeCall: () => buildVoiceSession('call')},
  });
}

it('lists handled voicemail apart from new voicemail', async () => {
  const {user} = await renderVoicemails({isHandled: true});
  expect(screen.getByText('No new voicemail')).toBeVisible();

  await user.press(screen.getByRole('tab', {name: 'Handled'}));

  expect(await screen.findByText('Lena Weber')).toBeVisible();
});

it('calls back from the default caller ID once the called number is released', async () => {
  const {user, backend} = await renderVoicemails({numberId: 'released'}, {voicemailId: 'call-1'});

  await user.press(await screen.findByRole('button', {name: 'Call back'}));

  expect(backend.getCommandInputs('placeCall')).toMatchObject([
    {to: '+491713920012', callerIdNumberId: null},
  ]);
});

it('offers no Call back for a withheld number', async () => {
  await renderVoicemails({contactPhone: null}, {voicemailId: 'call-1'});

  expect(await screen.findByText(/withheld their number/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Call back'})).toBeNull();
});
