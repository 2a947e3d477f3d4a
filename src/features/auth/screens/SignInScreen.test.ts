import {screen, userEvent} from '@testing-library/react-native';
import {noop} from 'es-toolkit';

import {advanceTime, FAKE_PASSWORD, renderScreen} from '@dev/testing/app';

import {SignInScreen} from './SignInScreen';

function renderSignIn() {
  return renderScreen(SignInScreen, {session: 'signedOut'});
}

async function submitCredentials(email: string, password: string) {
  await userEvent.paste(screen.getByLabelText('Work email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', {name: 'Sign in'}));
}

it('ignores case and surrounding spaces in the email', async () => {
  const {backend} = await renderSignIn();

  await submitCredentials(' Maya@Northwind.example ', FAKE_PASSWORD);

  expect(backend.auth.currentAccount.getValue()?.id).toBe('maya');
});

it('reports a malformed email beside its field', async () => {
  await renderSignIn();

  await submitCredentials('maya', FAKE_PASSWORD);

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
});

it('reports a wrong password and keeps the email', async () => {
  await renderSignIn();

  await submitCredentials('maya@northwind.example', 'wrong-password');

  expect(screen.getByRole('alert')).toHaveTextContent(/don’t match/);
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('maya@northwind.example');
});

it('times out after 15 s and signs in on Retry', async () => {
  const {backend, user} = await renderSignIn();
  jest.spyOn(backend.auth, 'signInWithPassword').mockReturnValueOnce(new Promise(noop));
  await submitCredentials('maya@northwind.example', FAKE_PASSWORD);

  await advanceTime(14_000);
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeBusy();

  await advanceTime(1000);
  await user.press(screen.getByRole('button', {name: 'Retry'}));
  expect(backend.auth.currentAccount.getValue()?.id).toBe('maya');
});

it('carries the typed email to the next screen', async () => {
  const {user, openedRoutes} = await renderSignIn();

  await user.paste(screen.getByLabelText('Work email'), 'maya@northwind.example');
  await user.press(screen.getByRole('button', {name: 'Forgot password?'}));

  expect(openedRoutes).toEqual([
    {name: 'ResetPassword', params: {email: 'maya@northwind.example'}},
  ]);
});
