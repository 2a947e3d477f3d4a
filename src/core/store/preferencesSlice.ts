import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

export const NOTIFICATION_KINDS = [
  'incomingCalls',
  'statusChanges',
  'callbacks',
  'voicemail',
  'messages',
  'keywordAlerts',
  'queueAlerts',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Each field falls back alone, so a stored value that is missing or invalid resets no other. */
export const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  defaultAudioRoute: z.enum(['earpiece', 'speaker']).catch('earpiece'),
  disabledNotificationKinds: z.array(z.enum(NOTIFICATION_KINDS)).catch([]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** Preferences belong to the device and outlast sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesChanged: (state, {payload}: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
