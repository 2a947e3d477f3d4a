import {screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';

import {buildContact} from '@dev/builders/contacts';
import {advanceTime, renderScreen} from '@dev/testing/app';

import {ContactsScreen} from './ContactsScreen';

it('finds a match that lies beyond the first page of its longest search term', async () => {
  const contacts = [
    ...range(35).map(index => buildContact({id: `${index}`})),
    buildContact({id: 'zoe', firstName: 'Zoë'}),
  ];
  const {user} = await renderScreen(ContactsScreen, {documents: {contacts}});

  await user.paste(screen.getByLabelText('Search name or number'), 'zoe weber');
  await advanceTime(500);

  expect(await screen.findByText('Zoë Weber')).toBeOnTheScreen();
  expect(screen.queryByText('Lena Weber')).toBeNull();
});

it('applies the tag to a search', async () => {
  const contacts = [buildContact(), buildContact({id: 'zoe', firstName: 'Zoë', tags: ['vip']})];
  const {user} = await renderScreen(ContactsScreen, {params: {tag: 'vip'}, documents: {contacts}});

  await user.paste(screen.getByLabelText('Search name or number'), 'weber');
  await advanceTime(500);

  expect(await screen.findByText(/Weber/)).toHaveTextContent('Zoë Weber');
});

it('shows the selected tag when no contact has it any more', async () => {
  await renderScreen(ContactsScreen, {
    params: {tag: 'vip'},
    documents: {contacts: [buildContact()]},
  });

  expect(screen.getByRole('radio', {name: 'vip'})).toBeChecked();
});

it('does not offer an import to an agent', async () => {
  await renderScreen(ContactsScreen);

  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Import contacts'})).toBeNull();
});
