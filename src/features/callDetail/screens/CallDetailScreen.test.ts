import {fireEvent, screen} from '@testing-library/react-native';

import {buildAnalysis, buildConversation, buildRecordedCall} from '@dev/builders/supervision';
import {TEST_TIME} from '@dev/builders/workspace';
import {advanceTime, applyChange, renderScreen} from '@dev/testing/app';
import {HOUR_MS, type Call, type Role} from '@domain';
import {callFeature} from '@features/call';

import {CallDetailScreen} from './CallDetailScreen';

const {transcript, callFields} = buildAnalysis(
  buildConversation(['Hello.', 'Will it work?', 'I guarantee it.']),
);

function renderCall(overrides: Partial<Call> = {}, role: Role = 'supervisor') {
  return renderScreen(CallDetailScreen, {
    params: {callId: 'call-1'},
    member: {role},
    features: [callFeature],
    documents: {
      calls: [buildRecordedCall({...callFields, ...overrides})],
      transcripts: [transcript],
    },
    commands: {
      getCallRecordingUrl: () => ({url: 'https://audio.example/1', expiresAt: TEST_TIME + HOUR_MS}),
    },
  });
}

it('plays from a line, allowing for the late start of the recording', async () => {
  const {recording, startedAt} = buildRecordedCall();
  const {user, services} = await renderCall({
    recording: {...recording!, startedAt: startedAt + 2000},
  });

  await user.press(screen.getByRole('button', {name: /Will it work/}));
  await advanceTime(0);

  expect(services.audioPlayers[0]?.status.getValue()).toMatchObject({
    state: 'playing',
    positionMs: 3000,
  });
});

it('selects the line at the playback position', async () => {
  const {user, services} = await renderCall();
  await user.press(screen.getByRole('button', {name: 'Play'}));

  await applyChange(() => services.audioPlayers[0]?.updateStatus({positionMs: 11_000}));

  expect(screen.getByRole('button', {name: /I guarantee it/})).toBeSelected();
});

it('seeks to a hit from the keyword badge', async () => {
  const {user} = await renderCall();

  await user.press(screen.getByRole('button', {name: '1 keyword'}));

  expect(screen.getByRole('button', {name: /I guarantee it/})).toBeSelected();
});

it('saves a comment at the position where typing began', async () => {
  const {user, backend, services} = await renderCall();
  await user.press(screen.getByRole('button', {name: /Will it work/}));
  await user.type(screen.getByLabelText('Comment at 0:05'), 'Good ');
  await applyChange(() => services.audioPlayers[0]?.updateStatus({positionMs: 30_000}));

  await user.press(screen.getByRole('button', {name: 'Send'}));

  expect(backend.listDocuments('reviewComments')).toMatchObject([
    {callId: 'call-1', authorId: 'maya', text: 'Good', positionMs: 5000},
  ]);
});

it('keeps the text of a comment that fails to save', async () => {
  const {user, backend} = await renderCall();
  backend.failWrites('reviewComments', 'serverUnavailable');
  await user.type(screen.getByLabelText('Add a comment'), 'Good');

  await user.press(screen.getByRole('button', {name: 'Send'}));

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t responding/);
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Good');
});

it('lets an agent neither comment nor change the flag', async () => {
  await renderCall({flagged: true}, 'agent');

  expect(screen.getByText('Flagged')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /flag|Send/i})).toBeNull();
});

it.each<[string, Partial<Call>]>([
  ['Preparing the recording', {awaitsRecording: true}],
  ['Only answered calls and voicemail are recorded.', {answeredAt: null}],
  ['The phone network didn’t deliver a recording.', {}],
])('says "%s" for a call without a recording and with %j', async (text, overrides) => {
  await renderCall({recording: null, ...overrides});

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('shares the details without the transcript', async () => {
  const {user, services} = await renderCall();

  await user.press(screen.getByRole('button', {name: 'Share'}));

  const text = services.files.sharedTexts[0];
  expect(text).toContain('Agent: Maya Okafor\nWait: 0:00\nTalk time: 1:00\nOutcome: Resolved');
  expect(text).not.toContain('guarantee');
});

describe('the player', () => {
  /** The recording lasts 60 s. */
  async function startPlayback(positionMs: number) {
    const {user, services} = await renderCall();
    await user.press(screen.getByRole('button', {name: 'Play'}));
    const player = services.audioPlayers[0]!;
    await applyChange(() => player.updateStatus({positionMs}));
    return {user, player};
  }

  it.each([
    ['Forward 10 seconds', 20_000, 30_000],
    ['Back 10 seconds', 20_000, 10_000],
    ['Back 10 seconds', 4000, 0],
  ])('seeks with "%s" from %i ms to %i ms', async (name, positionMs, expectedPositionMs) => {
    const {user, player} = await startPlayback(positionMs);

    await user.press(screen.getByRole('button', {name}));

    expect(player.status.getValue().positionMs).toBe(expectedPositionMs);
  });

  it('seeks to the position at which the waveform is released', async () => {
    const {player} = await startPlayback(0);
    const waveform = screen.getByRole('slider', {name: 'Playback position'});
    fireEvent(waveform, 'layout', {nativeEvent: {layout: {width: 200}}});

    fireEvent(waveform, 'responderRelease', {nativeEvent: {locationX: 150}});

    expect(player.status.getValue().positionMs).toBe(45_000);
  });

  it('plays at rate 2 after two presses of the speed button', async () => {
    const {user, player} = await startPlayback(0);

    await user.press(screen.getByRole('button', {name: 'Playback speed 1×'}));
    await user.press(screen.getByRole('button', {name: 'Playback speed 1.5×'}));

    expect(player.rate).toBe(2);
  });
});

it('lists callEvents with their offset from the start', async () => {
  const {startedAt} = buildRecordedCall();
  const {user} = await renderCall({
    callEvents: [{type: 'digitPressed', digit: '9', isValid: false, at: startedAt + 7000}],
  });

  await user.press(screen.getByRole('tab', {name: 'Journey'}));

  expect(screen.getByText('Pressed 9')).toBeOnTheScreen();
  expect(screen.getByText('Not one of the options')).toBeOnTheScreen();
  expect(screen.getByText('0:07')).toBeOnTheScreen();
});

describe('the quality tab', () => {
  it('shows the points and the evidence of a part', async () => {
    const {user} = await renderCall();

    await user.press(screen.getByRole('tab', {name: 'Quality'}));

    expect(screen.getByRole('button', {name: /^Closing/})).toHaveTextContent(
      /No closing. Ended with “I guarantee it.”0\/20/,
    );
  });

  it('plays from the evidence of a part', async () => {
    const {user, services} = await renderCall();
    await user.press(screen.getByRole('tab', {name: 'Quality'}));

    await user.press(screen.getByRole('button', {name: /The agent said “guarantee”/}));

    expect(services.audioPlayers[0]?.status.getValue()).toMatchObject({
      state: 'playing',
      positionMs: 10_000,
    });
  });
});
