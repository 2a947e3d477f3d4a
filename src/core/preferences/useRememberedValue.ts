import {useCallback, useMemo, type Dispatch, type SetStateAction} from 'react';
import type {z} from 'zod';

import {useSession} from '@core/session';
import {useAppDispatch, useAppSelector, valuesRemembered} from '@core/store';

const WORKSPACE_KEY_SEPARATOR = '/';

/** Declare it as a module constant. The value must survive JSON serialization. */
export interface RememberedValue<Value> {
  key: string;
  /** A stored value that does not match reads as defaultValue. */
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

function parseStoredValue<Value>(definition: RememberedValue<Value>, storedValue: unknown): Value {
  const result = definition.schema.safeParse(storedValue);
  return result.success ? result.data : definition.defaultValue;
}

/** Like useState, but shared by key, kept per workspace across restarts, and erased at sign-out. */
export function useRememberedValue<Value>(
  definition: RememberedValue<Value>,
): [Value, Dispatch<SetStateAction<Value>>] {
  const dispatch = useAppDispatch();
  const key = [useSession().workspaceId, definition.key].join(WORKSPACE_KEY_SEPARATOR);
  const storedValue = useAppSelector(state => state.rememberedValues[key]);
  const value = useMemo(() => parseStoredValue(definition, storedValue), [definition, storedValue]);

  const setValue = useCallback(
    (update: SetStateAction<Value>) =>
      dispatch((_dispatch, getState) => {
        const currentValue = parseStoredValue(definition, getState().rememberedValues[key]);
        const nextValue = update instanceof Function ? update(currentValue) : update;
        dispatch(valuesRemembered({[key]: nextValue}));
      }),
    [definition, dispatch, key],
  );

  return [value, setValue];
}

/** True if useRememberedValue has stored a value for any workspace. */
export function useHasWorkspaceValues(): boolean {
  return useAppSelector(state =>
    Object.keys(state.rememberedValues).some(key => key.includes(WORKSPACE_KEY_SEPARATOR)),
  );
}
