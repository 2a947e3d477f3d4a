import {screen} from '@testing-library/react-native';

import {buildPhoneNumber} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';
import type {PhoneNumber} from '@domain';

import {NumberDetailScreen} from './NumberDetailScreen';

function renderDetail(overrides: Partial<PhoneNumber> = {}) {
  return renderScreen(NumberDetailScreen, {
    params: {numberId: 'london'},
    member: {role: 'admin'},
    documents: {numbers: [buildPhoneNumber(overrides)]},
    commands: {
      releaseNumber: () => undefined,
      setDefaultNumber: () => undefined,
      purchaseNumber: () => ({id: 'reordered', state: 'active'}),
    },
  });
}

it('copies the number in E.164 form', async () => {
  const {user, services} = await renderDetail();

  await user.press(screen.getByRole('button', {name: 'Copy'}));

  expect(services.device.clipboardText).toBe('+442079460100');
});

it('makes the number the default caller ID', async () => {
  const {user, backend} = await renderDetail();

  await user.press(screen.getByRole('button', {name: 'Use as default caller ID'}));

  expect(backend.getCommandInputs('setDefaultNumber')).toEqual([{numberId: 'london'}]);
});

it('releases the number only after confirmation', async () => {
  const {user, backend} = await renderDetail();
  await user.press(screen.getByRole('button', {name: 'Release number'}));
  expect(backend.getCommandInputs('releaseNumber')).toEqual([]);

  await user.press(screen.getByRole('button', {name: 'Release'}));

  expect(backend.getCommandInputs('releaseNumber')).toEqual([{numberId: 'london'}]);
});

it('orders a failed number again at its confirmed price', async () => {
  const {user, backend} = await renderDetail({state: 'failed'});

  await user.press(screen.getByRole('button', {name: 'Try again for $1.50 a month'}));

  expect(backend.getCommandInputs('purchaseNumber')).toMatchObject([
    {offer: {e164: '+442079460100', monthlyCost: {minorUnits: 150}}},
  ]);
});
