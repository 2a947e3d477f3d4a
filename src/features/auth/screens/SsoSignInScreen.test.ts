import {fireEvent, screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';

import {advanceTime, renderScreen} from '@dev/testing/app';

import {SsoSignInScreen} from './SsoSignInScreen';

const REDIRECT_URL = 'https://dialtide.example/sso';

async function renderProviderPage() {
  const {user} = await renderScreen(SsoSignInScreen, {
    session: 'signedOut',
    params: {email: 'maya@northwind.example'},
    commands: {
      startSsoSignIn: () => ({
        requestId: 'request',
        authorizationUrl: 'https://id.northwind.example/auth',
        redirectUrl: REDIRECT_URL,
      }),
      finishSsoSignIn: () => new Promise(noop),
    },
  });
  await user.press(screen.getByRole('button', {name: 'Continue'}));
}

it('returns to the filled form when the code exchange takes 15 s', async () => {
  await renderProviderPage();

  fireEvent(screen.getByTestId('web-view'), 'redirect', `${REDIRECT_URL}?code=1`);
  await advanceTime(15_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('maya@northwind.example');
});

it('reports a provider page that does not load', async () => {
  await renderProviderPage();

  fireEvent(screen.getByTestId('web-view'), 'error');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach your company’s sign-in page/);
});
