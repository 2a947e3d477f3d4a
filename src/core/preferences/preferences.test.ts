import {z} from 'zod';

import {applyChange, renderAppHook} from '@dev/testing/app';

import {usePreferences} from './usePreferences';
import {useRememberedValue, type RememberedValue} from './useRememberedValue';

const DIRECTION_FILTER: RememberedValue<string> = {
  key: 'directionFilter',
  schema: z.enum(['all', 'inbound']),
  defaultValue: 'all',
};

function useDirectionFilter() {
  const [value, setValue] = useRememberedValue(DIRECTION_FILTER);
  return {value, setValue};
}

it('restores a remembered value after a restart', async () => {
  const {result, restartApp} = await renderAppHook(useDirectionFilter);
  await applyChange(() => result.current.setValue('inbound'));

  await restartApp();

  expect(result.current.value).toBe('inbound');
});

it('reads a stored value that fails its schema as defaultValue', async () => {
  const {result} = await renderAppHook(useDirectionFilter);

  await applyChange(() => result.current.setValue('internal'));

  expect(result.current.value).toBe('all');
});

it('keeps preferences after sign-out and a restart', async () => {
  const {result, backend, restartApp} = await renderAppHook(usePreferences, {session: 'signedIn'});
  const [, updatePreferences] = result.current;
  await applyChange(() => updatePreferences({appearance: 'dark'}));

  await applyChange(() => backend.auth.signOut());
  await restartApp();

  expect(result.current[0].appearance).toBe('dark');
});
