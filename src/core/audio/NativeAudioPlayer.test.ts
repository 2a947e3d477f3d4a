import {createAudioPlayer, setAudioModeAsync, type AudioStatus} from 'expo-audio';

import {NativeAudioPlayer} from './NativeAudioPlayer';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(),
    play: jest.fn(),
    seekTo: jest.fn(async () => {}),
  })),
}));

const PAUSED_STATUS = {isLoaded: true, playing: false, currentTime: 1.5, duration: 60, error: null};

function createPlayer({isCallActive = false} = {}) {
  const player = new NativeAudioPlayer('https://carrier.example/1.wav', () => isCallActive);
  const expoPlayer = jest.mocked(createAudioPlayer).mock.results[0]!.value;
  const emitStatus = (status: Partial<AudioStatus>) =>
    expoPlayer.addListener.mock.lastCall[1]({...PAUSED_STATUS, ...status});
  return {player, expoPlayer, emitStatus};
}

beforeEach(() => jest.clearAllMocks());

it('reports position and duration in milliseconds', () => {
  const {player, emitStatus} = createPlayer();

  emitStatus({});

  expect(player.status.getValue()).toEqual({
    state: 'paused',
    positionMs: 1_500,
    durationMs: 60_000,
  });
});

it.each([
  ['loading', {isLoaded: false, currentTime: 0, duration: 0}],
  ['playing', {isLoaded: false, playing: true}],
  ['ended', {didJustFinish: true}],
  ['failed', {error: 'Source error'}],
])('reports %s for %j', (expectedState, status) => {
  const {player, emitStatus} = createPlayer();

  emitStatus(status);

  expect(player.status.getValue().state).toBe(expectedState);
});

it('restarts from 0 when played after the end', () => {
  const {player, expoPlayer, emitStatus} = createPlayer();
  emitStatus({didJustFinish: true});

  player.play();

  expect(expoPlayer.seekTo).toHaveBeenCalledWith(0, 0, 0);
});

it('plays in silent mode', () => {
  createPlayer().player.play();

  expect(setAudioModeAsync).toHaveBeenCalledWith({playsInSilentMode: true});
});

it('leaves the audio mode unchanged during a call', () => {
  createPlayer({isCallActive: true}).player.play();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});
