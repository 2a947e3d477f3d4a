import {useState} from 'react';

import {useAsyncAction} from './useAsyncAction';

/** Returns the props of an input that saves on change. While it saves, value is the requested one. */
export function useOptimisticValue<Value>(
  storedValue: Value,
  saveValue: (value: Value) => Promise<unknown>,
) {
  const [requestedValue, setRequestedValue] = useState(storedValue);
  const {execute, isPending} = useAsyncAction((value: Value) => {
    setRequestedValue(value);
    return saveValue(value);
  });
  return {
    value: isPending ? requestedValue : storedValue,
    isDisabled: isPending,
    onChange: execute,
  };
}
