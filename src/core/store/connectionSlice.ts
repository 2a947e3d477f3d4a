import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {union, without} from 'es-toolkit';

export interface ConnectionState {
  /** Server time minus device time. */
  clockOffsetMs: number;
  reconnectingListenerIds: string[];
}

const initialState: ConnectionState = {clockOffsetMs: 0, reconnectingListenerIds: []};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    clockOffsetMeasured(state, {payload}: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    listenerInterrupted(state, {payload}: PayloadAction<string>) {
      state.reconnectingListenerIds = union(state.reconnectingListenerIds, [payload]);
    },
    listenerSettled(state, {payload}: PayloadAction<string>) {
      state.reconnectingListenerIds = without(state.reconnectingListenerIds, payload);
    },
  },
});

export const {clockOffsetMeasured, listenerInterrupted, listenerSettled} = connectionSlice.actions;
