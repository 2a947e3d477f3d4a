import {screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';

import {buildIvrMenu} from '@dev/builders/calls';
import {buildPhoneNumber} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';

import {IvrMenusScreen} from './IvrMenusScreen';

it('lists the menus without reading the queues', async () => {
  await renderScreen(IvrMenusScreen, {
    member: {role: 'admin'},
    documents: {ivrMenus: [buildIvrMenu({name: 'Holiday menu'})]},
    prepare: ({backend}) => backend.failReads('queues', 'timeout'),
  });

  expect(screen.getByRole('button', {name: /^Holiday menu/})).toBeOnTheScreen();
});

it('names the first number of a menu and counts the others', async () => {
  const assignedTo = {type: 'ivr', id: 'main'} as const;
  const numbers = ['first', 'second'].map(id => buildPhoneNumber({id, assignedTo}));

  await renderScreen(IvrMenusScreen, {
    member: {role: 'admin'},
    documents: {ivrMenus: [buildIvrMenu()], numbers},
  });

  expect(screen.getByText(/0100 and 1 more/)).toBeOnTheScreen();
});

it('names the limit and disables New menu at 100 menus', async () => {
  const ivrMenus = range(100).map(index => buildIvrMenu({id: `menu${index}`}));

  await renderScreen(IvrMenusScreen, {member: {role: 'admin'}, documents: {ivrMenus}});

  expect(screen.getByText(/You can have up to 100 phone menus/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New menu')).toBeDisabled();
});
