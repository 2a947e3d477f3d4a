import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {AppError} from '@core/errors';
import type {EpochMs} from '@domain';

/** A message that the server has not accepted yet. */
export interface OutboxEntry {
  messageId: string;
  workspaceId: string;
  phone: string;
  /** Null lets the server choose. */
  numberId: string | null;
  body: string;
  createdAt: EpochMs;
  /** The server's refusal. The entry then waits for its author and does not block later ones. */
  error: AppError | null;
}

interface MessagesState {
  /** Mirrors the SQLite table, oldest first. */
  outbox: OutboxEntry[];
  /** The thread that the user is looking at. */
  visibleThreadId: string | null;
}

const initialState: MessagesState = {outbox: [], visibleThreadId: null};

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    outboxLoaded: (state, {payload}: PayloadAction<OutboxEntry[]>) => ({...state, outbox: payload}),
    visibleThreadChanged: (state, {payload}: PayloadAction<string | null>) => ({
      ...state,
      visibleThreadId: payload,
    }),
  },
});

export function selectMessagesState(state: object): MessagesState {
  return messagesSlice.selectSlice(state as {messages: MessagesState});
}
