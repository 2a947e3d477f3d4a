import {screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';

import {advanceTime, renderScreen} from '@dev/testing/app';

import {CodeSignInScreen} from './CodeSignInScreen';

async function renderCodeStep() {
  let requestCount = 0;
  const result = await renderScreen(CodeSignInScreen, {
    session: 'signedOut',
    params: {addressType: 'email', address: 'maya@northwind.example'},
    commands: {
      sendEmailCode: () => ({requestId: `request-${++requestCount}`}),
      finishCodeSignIn: () => ({customToken: 'token'}),
    },
  });
  await result.user.press(screen.getByRole('button', {name: 'Send code'}));
  return result;
}

const getCodeInput = () => screen.getByLabelText('6-digit code');

it('signs in as soon as a code with a space is pasted', async () => {
  const {backend, user} = await renderCodeStep();

  await user.paste(getCodeInput(), '123 456');

  expect(backend.auth.currentAccount.getValue()?.id).toBe('maya');
});

it('reports and clears an incorrect code', async () => {
  const {backend, user} = await renderCodeStep();
  backend.failCommand('finishCodeSignIn', 'codeIncorrect');

  await user.paste(getCodeInput(), '123456');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t right/);
  expect(getCodeInput()).toHaveDisplayValue('');
});

it('offers another code after 30 s and answers the new request', async () => {
  const {backend, user} = await renderCodeStep();
  expect(screen.queryByRole('button', {name: 'Send again'})).toBeNull();

  await advanceTime(31_000);
  await user.press(screen.getByRole('button', {name: 'Send again'}));
  await user.paste(getCodeInput(), '123456');

  expect(backend.getCommandInputs('finishCodeSignIn')).toEqual([
    {requestId: 'request-2', code: '123456'},
  ]);
});

it('times out after 15 s and keeps the code for Retry', async () => {
  const {backend, user} = await renderCodeStep();
  backend.commandHandlers.finishCodeSignIn = () => new Promise(noop);

  await user.paste(getCodeInput(), '123456');
  await advanceTime(15_000);

  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('123456');
});
