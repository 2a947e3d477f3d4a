import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '@dev/testing/app';

import {ContactImportScreen} from './ContactImportScreen';

async function renderWithFile(text: string) {
  const rendered = await renderScreen(ContactImportScreen, {
    member: {role: 'admin'},
    commands: {
      importContacts: ({rows}) => ({addedCount: rows.length, updatedCount: 0, unchangedCount: 0}),
    },
    prepare: ({services}) => services.files.setPickedFile('list.csv', text),
  });
  const pressButton = async (name: string | RegExp) =>
    rendered.user.press(await screen.findByRole('button', {name}));
  await pressButton('Choose a file');
  return {...rendered, pressButton};
}

it('says that a file is not UTF-8', async () => {
  await renderWithFile('Name,Phone\nZo\uFFFD,+14155550132');

  expect(await screen.findByText(/isn’t UTF-8 text/)).toBeOnTheScreen();
});

it('imports from a column that the user chooses when none is detected', async () => {
  const {user, backend, pressButton} = await renderWithFile('Name,Puhelin\nAna,020 7946 0321');
  await screen.findByText(/no phone column/);

  await pressButton(/^Phone number/);
  await user.press(await screen.findByRole('checkbox', {name: /Puhelin/}));
  await pressButton('Done');
  await pressButton('Import 1 row');

  expect(backend.getCommandInputs('importContacts')).toMatchObject([
    {rows: [{firstName: 'Ana', phone: '+442079460321'}]},
  ]);
});

it('exports the rejected rows with their reasons', async () => {
  const {services, pressButton} = await renderWithFile('Name,Phone\nAna,');
  await pressButton('Import 1 row');

  await pressButton('Export');

  expect(services.files.sharedFiles[0]?.content).toBe(
    '\uFEFFRow,Problem,Name,Phone\r\n2,It has no phone number.,Ana,',
  );
});

it.each([
  ['LeadListEditor', /^Create a lead list/],
  ['CampaignEditor', /^Create a campaign/],
])('opens %s with the tag of the import', async (name, buttonName) => {
  const {openedRoutes, pressButton} = await renderWithFile('Name,Phone\nAna,+14155550132');
  fireEvent.changeText(await screen.findByLabelText('Tag (optional)'), 'expo');
  await pressButton('Import 1 row');

  await pressButton(buttonName);

  expect(openedRoutes).toEqual([{name, params: {tag: 'expo'}}]);
});
