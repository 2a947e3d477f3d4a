import {screen} from '@testing-library/react-native';

import {renderScreen} from '@dev/testing/app';

import {PhoneSheet} from './PhoneSheet';

function OpenPhoneSheet() {
  return <PhoneSheet isOpen onClose={jest.fn()} onAdded={jest.fn()} />;
}

it('returns from the code form to the number form', async () => {
  const {user} = await renderScreen(OpenPhoneSheet, {
    commands: {startPhoneVerification: () => ({requestId: 'request-1'})},
  });
  await user.paste(screen.getByLabelText('Mobile number'), '+49 171 3920012');
  await user.press(screen.getByRole('button', {name: 'Send code'}));

  await user.press(await screen.findByRole('button', {name: 'Use a different number'}));

  expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
});

it('asks before it discards a typed number', async () => {
  const {user} = await renderScreen(OpenPhoneSheet);
  await user.paste(screen.getByLabelText('Mobile number'), '+49 171 3920012');

  await user.press(screen.getByRole('button', {name: 'Close'}));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
