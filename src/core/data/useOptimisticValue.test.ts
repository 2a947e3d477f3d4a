import {noop} from 'es-toolkit';

import {ClientError} from '@core/errors';
import {applyChange, renderAppHook} from '@dev/testing/app';

import {useOptimisticValue} from './useOptimisticValue';

async function changeValue(saveValue: () => Promise<void>) {
  const {result} = await renderAppHook(() => useOptimisticValue<string>('stored', saveValue));
  await applyChange(() => {
    void result.current.onChange('requested');
  });
  return result.current.value;
}

it('returns the requested value while it saves', async () => {
  expect(await changeValue(() => new Promise(noop))).toBe('requested');
});

it('returns the stored value after a failed save', async () => {
  const error = new ClientError('offline', 'Injected failure');

  expect(await changeValue(() => Promise.reject(error))).toBe('stored');
});
