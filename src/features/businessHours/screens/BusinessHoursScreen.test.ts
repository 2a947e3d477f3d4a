import {screen} from '@testing-library/react-native';

import {buildPhoneNumber} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';

import {BusinessHoursScreen} from './BusinessHoursScreen';

it('lists only the numbers that take calls', async () => {
  const numbers = [
    buildPhoneNumber({id: 'voice', e164: '+442079460100'}),
    buildPhoneNumber({id: 'sms', e164: '+442079460101', capabilities: {voice: false, sms: true}}),
  ];

  await renderScreen(BusinessHoursScreen, {member: {role: 'admin'}, documents: {numbers}});

  expect(screen.getByRole('button', {name: /Always open/})).toHaveTextContent(/7946.0100/);
});
