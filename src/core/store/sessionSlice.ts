import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Account} from '@core/backend';
import type {Plan, User, Workspace, WorkspaceClaims, WorkspaceSettings} from '@domain';

/** The documents that must be loaded before any workspace screen renders. */
export interface WorkspaceData {
  user: User;
  workspace: Workspace;
  settings: WorkspaceSettings;
  plan: Plan;
}

/** Persisted, because a cold start without a network can read neither the ID token nor Firestore. */
export interface StoredSession {
  account: Account | null;
  claims: WorkspaceClaims | null;
  workspaceData: WorkspaceData | null;
}

export type WorkspaceExitReason = 'removed' | 'left' | 'deleted';

export interface SessionState extends StoredSession {
  /** False until it is known whether an account is signed in. */
  isRestored: boolean;
  /** The workspace that the server last closed, by removal or by a switch on another device. */
  lostWorkspace: Workspace | null;
  /** Explains an ended membership. It is `removed` unless this device requested the exit. */
  exitReason: WorkspaceExitReason;
}

const initialState: SessionState = {
  account: null,
  claims: null,
  workspaceData: null,
  isRestored: false,
  lostWorkspace: null,
  exitReason: 'removed',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (state, {payload}: PayloadAction<StoredSession>) => ({
      ...state,
      ...payload,
      isRestored: payload.account !== null,
    }),
    accountChanged(state, {payload}: PayloadAction<Account>) {
      state.account = payload;
      state.isRestored = true;
    },
    workspaceOpened(state, {payload}: PayloadAction<WorkspaceClaims>) {
      if (state.claims?.workspaceId !== payload.workspaceId) {
        state.workspaceData = null;
      }
      state.claims = payload;
      state.lostWorkspace = null;
      state.exitReason = initialState.exitReason;
    },
    workspaceDataLoaded(state, {payload}: PayloadAction<WorkspaceData>) {
      state.workspaceData = payload;
    },
    exitReasonChanged(state, {payload}: PayloadAction<WorkspaceExitReason>) {
      state.exitReason = payload;
    },
    workspaceAccessLost(state) {
      state.lostWorkspace = state.workspaceData?.workspace ?? null;
      state.claims = null;
      state.workspaceData = null;
    },
    signedOut: () => ({...initialState, isRestored: true}),
  },
});

export const {
  sessionRestored,
  accountChanged,
  workspaceOpened,
  workspaceDataLoaded,
  exitReasonChanged,
  workspaceAccessLost,
  signedOut,
} = sessionSlice.actions;
