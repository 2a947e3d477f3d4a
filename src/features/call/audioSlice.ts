import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** A `call` leg ends with its call or monitoring. A `standing` leg stays open between calls. */
export type AudioLegKind = 'call' | 'standing';

/** The serializable side of the device's one voice connection. */
interface AudioState {
  legKind: AudioLegKind | null;
  /** The connection attempt in progress. */
  attemptId: string | null;
  /** Failed attempts since the last successful one. */
  failureCount: number;
  hasAudioSession: boolean;
  isMuted: boolean;
}

const initialState: AudioState = {
  legKind: null,
  attemptId: null,
  failureCount: 0,
  hasAudioSession: false,
  isMuted: false,
};

export const audioSlice = createSlice({
  name: 'audio',
  initialState,
  reducers: {
    attemptStarted: (
      state,
      {payload}: PayloadAction<Pick<AudioState, 'legKind' | 'attemptId'>>,
    ) => ({
      ...state,
      ...payload,
    }),
    attemptSucceeded: state => ({...state, attemptId: null, failureCount: 0}),
    attemptFailed: state => ({...state, attemptId: null, failureCount: state.failureCount + 1}),
    audioSessionStarted: state => ({...state, hasAudioSession: true}),
    muteChanged: (state, {payload}: PayloadAction<boolean>) => ({...state, isMuted: payload}),
    audioClosed: () => initialState,
  },
});

export function selectAudio(state: object): AudioState {
  return audioSlice.selectSlice(state as {audio: AudioState});
}
