import {expect, test} from '../support';
import {getButton, openContacts, pickCsvFile} from '../support/contacts';

test('a supervisor adds, finds, edits, blocks and deletes a contact', async ({
  workspace,
  openPhone,
}) => {
  await workspace.addContact();
  const page = await openContacts(await openPhone(await workspace.addMember({role: 'supervisor'})));

  await getButton(page, 'Add contact').click();
  await page.getByLabel('First name').fill('Zoë');
  await page.getByLabel('Phone number').fill('020 7946 0321');
  await getButton(page, 'Save').click();
  await page.getByRole('searchbox').fill('0321');
  await expect(getButton(page, /Lena Weber/)).toBeHidden();
  await getButton(page, /Zoë/).click();

  await getButton(page, 'Edit contact').click();
  await page.getByLabel('Last name').fill('O’Brien');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Zoë O’Brien'})).toBeVisible();

  await page.getByRole('switch', {name: 'Do not call'}).click();
  await getButton(page, 'Block').click();
  await expect(getButton(page, 'Call')).toBeDisabled();

  await getButton(page, 'Delete contact').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Contact deleted')).toBeVisible();
  expect(await workspace.listDocuments('contacts')).toHaveLength(1);
  expect(await workspace.getDocument('phoneConsents', '+442079460321')).toEqual({doNotCall: true});
});

test('an admin imports a spreadsheet, resuming after a lost connection', async ({
  workspace,
  openPhone,
}) => {
  await workspace.addContact({phone: '+491713920012'});
  const phone = await openPhone(await workspace.addMember({role: 'admin'}));
  const page = await openContacts(phone);
  const lines = [
    'Spring leads;;',
    'NAME;Mobile;Opt out',
    'Lena Weber;0049 171 3920012;',
    'Ana Ruiz;+1 212 555 0147;yes',
    'Tom Hale;4.42079E+11;',
  ];

  await getButton(page, 'Import contacts').click();
  await pickCsvFile(page, lines.join('\r\n'));
  await page.getByLabel('Tag (optional)').fill('Spring');
  await phone.setAirplaneMode(true);
  await getButton(page, 'Import 3 rows').click();
  await expect(page.getByText('Import paused')).toBeVisible();
  await phone.setAirplaneMode(false);
  await getButton(page, 'Resume').click();

  await expect(page.getByText('1Added1Updated1Rejected')).toBeVisible();
  await expect(page.getByText('A spreadsheet turned the number into 4.42079E+11')).toBeVisible();
  await getButton(page, /View these contacts/).click();
  await expect(getButton(page, /Lena Weber/)).toBeVisible();
  await getButton(page, /Ana Ruiz/).click();
  await expect(page.getByRole('switch', {name: 'Opted out of texts'})).toBeChecked();
});
