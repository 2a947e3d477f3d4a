import {screen} from '@testing-library/react-native';

import {buildPhoneNumber} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';
import {callFeature} from '@features/call';

import {DialpadScreen} from './DialpadScreen';

function renderDialpad(phone: string) {
  return renderScreen(DialpadScreen, {
    params: {phone},
    features: [callFeature],
    settings: {blockedCountries: ['AU']},
    documents: {
      numbers: [buildPhoneNumber()],
      phoneConsents: {'+442079460999': {doNotCall: true}},
    },
    commands: {getPhoneTimezone: () => ({timezone: null})},
  });
}

it.each([
  ['+61491570156', 'Your admin has blocked calls and texts to this country.'],
  ['+442079460999', 'This number is on your do-not-call list.'],
  ['+449098790123', 'Premium-rate numbers can’t be called or texted.'],
])('says why %s cannot be called', async (phone, message) => {
  await renderDialpad(phone);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Call'})).toBeDisabled();
});

it('reports an incomplete number when Call is pressed', async () => {
  const {user} = await renderDialpad('0207');

  await user.press(screen.getByRole('button', {name: 'Call'}));

  expect(screen.getByText(/Enter a valid phone number/)).toBeOnTheScreen();
});

it('disables Call while offline', async () => {
  const {setOnline} = await renderDialpad('+442079460321');

  await setOnline(false);

  expect(screen.getByText('You can’t call while offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Call'})).toBeDisabled();
});

it('hands an emergency number to the system dialer, also offline', async () => {
  const {user, services, setOnline} = await renderDialpad('999');
  await setOnline(false);

  await user.press(screen.getByRole('button', {name: 'Call with your phone’s dialer'}));

  expect(services.device.dialedNumbers).toEqual(['999']);
});
