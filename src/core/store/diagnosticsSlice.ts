import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';

import type {EpochMs} from '@domain';
import type {AppErrorCode} from '@shared/i18n';

const MAX_DIAGNOSTIC_ENTRY_COUNT = 200;

/** Holds identifiers from the source code only. Error messages can contain customer data. */
export interface DiagnosticEvent {
  type:
    | 'appStarted'
    | 'signedOut'
    | 'networkLost'
    | 'networkRestored'
    | 'commandFailed'
    | 'listenerFailed'
    | 'writeFailed'
    | 'audioConnected'
    | 'audioFailed'
    | 'audioLost'
    | 'screenCrashed';
  /** A command, collection or route name. */
  subject?: string;
  errorCode?: AppErrorCode;
}

export interface DiagnosticEntry extends DiagnosticEvent {
  id: string;
  at: EpochMs;
}

/** Newest first. */
export const diagnosticsSlice = createSlice({
  name: 'diagnostics',
  initialState: [] as DiagnosticEntry[],
  reducers: {
    diagnosticLogged: {
      prepare: (event: DiagnosticEvent) => ({payload: {...event, id: nanoid(), at: Date.now()}}),
      reducer: (entries, {payload}: PayloadAction<DiagnosticEntry>) =>
        [payload, ...entries].slice(0, MAX_DIAGNOSTIC_ENTRY_COUNT),
    },
    diagnosticsCleared: () => [],
  },
});

export const {diagnosticLogged, diagnosticsCleared} = diagnosticsSlice.actions;
