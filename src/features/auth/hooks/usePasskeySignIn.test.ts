import {screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';

import {advanceTime, applyChange, renderAppHook} from '@dev/testing/app';

import {usePasskeySignIn} from './usePasskeySignIn';

function renderPasskeySignIn() {
  return renderAppHook(usePasskeySignIn, {
    session: 'signedOut',
    commands: {
      startPasskeySignIn: () => ({requestId: 'request', options: {}}),
      finishPasskeySignIn: () => new Promise(noop),
    },
  });
}

it('times out after 15 s', async () => {
  const {result} = await renderPasskeySignIn();

  await applyChange(() => {
    void result.current.execute();
  });
  await advanceTime(15_000);

  expect(result.current.error?.code).toBe('timeout');
});

it('says how to add a passkey if the device returns none', async () => {
  const {result, services} = await renderPasskeySignIn();
  services.passkeys.credential = null;

  await applyChange(() => result.current.execute());

  expect(screen.getByText(/No passkey was used/)).toBeOnTheScreen();
});
