import {screen} from '@testing-library/react-native';

import {buildContact} from '@dev/builders/contacts';
import {buildLeadList} from '@dev/builders/dialer';
import {renderScreen} from '@dev/testing/app';

import {LeadListEditorScreen} from './LeadListEditorScreen';

function renderEditor(params: {leadListId?: string; tag?: string}) {
  return renderScreen(LeadListEditorScreen, {
    params,
    member: {role: 'admin'},
    documents: {
      leadLists: [buildLeadList({contactIds: ['lena']})],
      contacts: [
        buildContact(),
        buildContact({id: 'ana', firstName: 'Ana', phone: '+12125550101'}),
      ],
    },
  });
}

it('saves the contacts that are selected in the picker', async () => {
  const {user, backend, isScreenClosed} = await renderEditor({leadListId: 'leads'});
  await user.press(screen.getByRole('button', {name: /^Pick contacts/}));
  await user.press(await screen.findByRole('checkbox', {name: /Ana/, checked: false}));
  await user.press(screen.getByRole('checkbox', {name: /Lena/, checked: true}));
  await user.press(screen.getByRole('button', {name: 'Done'}));

  await user.press(await screen.findByRole('button', {name: 'Save'}));

  expect(backend.getCommandInputs('saveLeadList')).toEqual([
    {leadListId: 'leads', fields: {name: 'January leads', tags: [], contactIds: ['ana']}},
  ]);
  expect(isScreenClosed()).toBe(true);
});

it('creates a list from the tag in the route params', async () => {
  const {user, backend} = await renderEditor({tag: 'expo'});

  await user.press(screen.getByRole('button', {name: 'Create list'}));

  expect(backend.getCommandInputs('saveLeadList')).toMatchObject([
    {fields: {name: 'Expo', tags: ['expo'], contactIds: []}},
  ]);
});
