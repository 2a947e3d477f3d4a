import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {signedOut} from './sessionSlice';

export const rememberedValuesSlice = createSlice({
  name: 'rememberedValues',
  initialState: {} as Record<string, unknown>,
  reducers: {
    valuesRemembered: (state, {payload}: PayloadAction<Record<string, unknown>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => ({})),
});

export const {valuesRemembered} = rememberedValuesSlice.actions;
