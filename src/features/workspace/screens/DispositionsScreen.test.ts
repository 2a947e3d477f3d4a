import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '@dev/testing/app';

import {DispositionsScreen} from './DispositionsScreen';

it('creates a disposition that counts as a conversion', async () => {
  const {user, backend} = await renderScreen(DispositionsScreen, {member: {role: 'admin'}});
  await user.press(screen.getByRole('button', {name: 'New outcome'}));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Upgrade');
  fireEvent(screen.getByRole('switch', {name: 'Counts as a conversion'}), 'valueChange', true);

  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(backend.getCommandInputs('saveDisposition')).toMatchObject([
    {label: 'Upgrade', isConversion: true, isArchived: false},
  ]);
});

it('archives a disposition and keeps its other fields', async () => {
  const {user, backend} = await renderScreen(DispositionsScreen, {member: {role: 'admin'}});
  await user.press(screen.getByRole('button', {name: /^Sale/}));
  fireEvent(screen.getByRole('switch', {name: 'Archive'}), 'valueChange', true);

  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(backend.getCommandInputs('saveDisposition')).toEqual([
    {id: 'sale', label: 'Sale', isConversion: true, isArchived: true},
  ]);
});
