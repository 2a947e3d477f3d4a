import {buildVoicemail} from '@dev/builders/calls';
import {advanceTime, applyChange, renderAppHook} from '@dev/testing/app';
import {CommandError, MINUTE_MS} from '@domain';

import type {RecordingUrlRequest} from './RecordingPlayer';
import {useRecordingPlayer} from './useRecordingPlayer';

const {recording} = buildVoicemail();

const issueUrl: RecordingUrlRequest = async () => ({
  url: 'https://carrier.invalid/recording.wav',
  expiresAt: Date.now() + MINUTE_MS,
});

async function renderPlayer(requestUrl = issueUrl) {
  const app = await renderAppHook(() => useRecordingPlayer(recording, requestUrl));
  const togglePlay = () => applyChange(() => app.result.current.controls.onTogglePlay());
  return {...app, togglePlay, players: app.services.audioPlayers};
}

it('starts at the position and rate that were chosen before the first play', async () => {
  const {result, players} = await renderPlayer();

  await applyChange(() => result.current.controls.onChangeRate(2));
  await applyChange(() => result.current.playFrom(3000));

  expect(players[0]?.rate).toBe(2);
  expect(players[0]?.status.getValue()).toMatchObject({state: 'playing', positionMs: 3000});
});

it('resumes on the same URL while it is valid', async () => {
  const {result, players, togglePlay} = await renderPlayer();
  await togglePlay();
  await togglePlay();

  await togglePlay();

  expect(players).toHaveLength(1);
  expect(result.current.controls.isPlaying).toBe(true);
});

it('resumes at its position on a new URL once the first has expired', async () => {
  const {result, players, togglePlay} = await renderPlayer();
  await applyChange(() => result.current.playFrom(3000));
  await togglePlay();
  await advanceTime(MINUTE_MS);

  await togglePlay();

  expect(players[0]?.isReleased).toBe(true);
  expect(players[1]?.status.getValue()).toMatchObject({state: 'playing', positionMs: 3000});
});

it('pauses when a call rings', async () => {
  const {result, backend, togglePlay} = await renderPlayer();
  await togglePlay();

  await applyChange(() => backend.updateDocument('users', 'maya', {activeCallId: 'call-2'}));

  expect(result.current.controls.isPlaying).toBe(false);
});

it('reports a refused URL request', async () => {
  const refusal = new CommandError('permissionDenied', 'User maya is not a participant');
  const {result, togglePlay} = await renderPlayer(() => Promise.reject(refusal));

  await togglePlay();

  expect(result.current.error?.code).toBe('permissionDenied');
  expect(result.current.controls.isLoading).toBe(false);
});
