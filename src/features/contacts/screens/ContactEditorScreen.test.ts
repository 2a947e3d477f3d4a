import {screen} from '@testing-library/react-native';

import {buildContact} from '@dev/builders/contacts';
import {applyChange, renderScreen} from '@dev/testing/app';

import {ContactEditorScreen} from './ContactEditorScreen';

it('saves only the edited field when another one changed meanwhile', async () => {
  const {user, backend} = await renderScreen(ContactEditorScreen, {
    params: {contactId: 'lena'},
    documents: {contacts: [buildContact()]},
    commands: {updateContact: () => {}},
  });
  await user.paste(screen.getByLabelText('Company'), 'Acme');
  await applyChange(() => backend.updateDocument('contacts', 'lena', {tags: ['vip']}));

  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(backend.getCommandInputs('updateContact')).toEqual([
    {contactId: 'lena', changes: {company: 'Acme'}},
  ]);
});

it('names the contact that already has the typed number', async () => {
  const {user} = await renderScreen(ContactEditorScreen, {
    params: {},
    documents: {contacts: [buildContact({phone: '+442079460321'})]},
  });

  await user.paste(screen.getByLabelText('Phone number'), '020 7946 0321');

  expect(await screen.findByText('This number is already saved as Lena Weber.')).toBeOnTheScreen();
});
