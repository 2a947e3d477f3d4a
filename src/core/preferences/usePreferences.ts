import {useCallback} from 'react';

import {preferencesChanged, useAppDispatch, useAppSelector, type Preferences} from '@core/store';

export function usePreferences(): [Preferences, (change: Partial<Preferences>) => void] {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  const updatePreferences = useCallback(
    (change: Partial<Preferences>) => dispatch(preferencesChanged(change)),
    [dispatch],
  );
  return [preferences, updatePreferences];
}
