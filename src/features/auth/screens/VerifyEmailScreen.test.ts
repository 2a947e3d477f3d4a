import {screen} from '@testing-library/react-native';

import {ClientError} from '@core/errors';
import {renderScreen} from '@dev/testing/app';
import {renderApp} from '@dev/testing/app/renderApp';

import {VerifyEmailScreen} from './VerifyEmailScreen';

it('sends one email, also across a restart', async () => {
  const {backend, restartApp} = await renderApp({
    session: 'signedOut',
    prepare: fixture =>
      fixture.backend.auth.createAccount({email: 'nina@harbor.example', password: 'long-enough'}),
  });

  await restartApp();

  expect(backend.auth.verificationEmailCount).toBe(1);
});

it('reports an email that was not sent, and sends it on Retry', async () => {
  const {user} = await renderScreen(VerifyEmailScreen, {
    session: 'signedIn',
    prepare: ({backend}) =>
      jest
        .spyOn(backend.auth, 'sendVerificationEmail')
        .mockRejectedValueOnce(new ClientError('offline', 'Injected failure')),
  });

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByText('Link sent')).toBeOnTheScreen();
});
