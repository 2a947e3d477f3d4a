import {screen} from '@testing-library/react-native';

import {TEST_TIME} from '@dev/builders/workspace';
import {applyChange, renderAppHook} from '@dev/testing/app';
import {useGetNow} from '@shared/hooks';

import {useCommand, useCommandQuery} from './commandHooks';

const input = {callId: 'call-1'};

function useEndCall() {
  return {...useCommand('endCall'), getNow: useGetNow()};
}

function useSignInMethods() {
  return useCommandQuery('getSignInMethods', {});
}

it('sends one request for a double submit', async () => {
  const {result, backend} = await renderAppHook(useEndCall);
  const {execute} = result.current;

  await applyChange(() => Promise.all([execute(input), execute(input)]));

  expect(backend.getCommandInputs('endCall')).toEqual([input]);
});

it('shows a refusal as a toast', async () => {
  const {result, backend} = await renderAppHook(useEndCall);
  backend.failCommand('endCall', 'permissionDenied');

  await applyChange(() => result.current.execute(input));

  expect(screen.getByRole('alert')).toHaveTextContent(/don’t have permission/);
});

it('fails without a request while offline', async () => {
  const {result, backend, setOnline} = await renderAppHook(useEndCall);
  await setOnline(false);

  await applyChange(() => result.current.execute(input));

  expect(result.current.error?.code).toBe('offline');
  expect(backend.getCommandInputs('endCall')).toEqual([]);
});

it('corrects the clock by serverTime', async () => {
  const {result, backend} = await renderAppHook(useEndCall);
  backend.sendCommand = async () => ({output: undefined, serverTime: TEST_TIME + 90_000});

  await applyChange(() => result.current.execute(input));

  expect(result.current.getNow()).toBe(TEST_TIME + 90_000);
});

it('repeats a failed query when the network returns', async () => {
  const methods = {hasPassword: true};
  const {result, setOnline, restartApp} = await renderAppHook(useSignInMethods, {
    commands: {getSignInMethods: () => methods},
  });
  await setOnline(false);
  await restartApp();
  expect(result.current.error?.code).toBe('offline');

  await setOnline(true);

  expect(result.current).toMatchObject({data: methods, error: null});
});
