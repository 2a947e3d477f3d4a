import {buildContactCsv} from '@dev/builders/buildContactCsv';

import {captureScreen, expect, test} from '../support';
import {getButton, openContacts, pickCsvFile} from '../support/contacts';

const CSV_LINES = [
  'First Name,Last Name,Mobile Phone,Business Phone,E-mail Address,SMS Opt Out',
  'Zoë,O’Brien,+1 415 555 0132,,zoe@mail.example,',
  'Jürgen,Müller,0049 171 3920012,,juergen@,yes',
  'Ana,Ruiz,,020 7946 0321,,',
  'Ana,Ruiz,+44 20 7946 0321,,,',
  'Tom,Hale,4.42079E+11,,,',
  'Mia,Koch,,,,',
];

test('import steps', async ({workspace, openPhone}) => {
  const page = await openContacts(await openPhone(await workspace.addMember({role: 'admin'})));
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await getButton(page, 'Import contacts').click();
  await pickCsvFile(page, Buffer.from('Name,Phone\nZoë,020 7946 0321', 'latin1'));
  await expect(page.getByText('isn’t UTF-8')).toBeVisible();
  await captureScreen(page, 'contactImport/not-utf8');

  await pickCsvFile(page, 'Name,Email\nAna,ana@mail.example');
  await expect(page.getByText('no phone column')).toBeVisible();
  await captureScreen(page, 'contactImport/no-phone-column');

  await pickCsvFile(page, CSV_LINES.join('\n'));
  await expect(getButton(page, 'Import 6 rows')).toBeVisible();
  await captureScreen(page, 'contactImport/setup');
  await getButton(page, /^Phone number/).click();
  await captureScreen(page, 'contactImport/columns');
  await getButton(page, 'Done').click();
  await page.getByLabel('Tag (optional)').fill('spring leads');
  await page.getByText('Empty cells erase nothing').scrollIntoViewIfNeeded();
  await captureScreen(page, 'contactImport/preview');

  await getButton(page, 'Import 6 rows').click();
  await expect(page.getByText('Import finished')).toBeVisible();
  await captureScreen(page, 'contactImport/result');
});

test('import progress', async ({workspace, openPhone}) => {
  const phone = await openPhone(await workspace.addMember({role: 'admin'}));
  const page = await openContacts(phone);
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await getButton(page, 'Import contacts').click();
  await pickCsvFile(page, buildContactCsv(50_000));
  await getButton(page, 'Import 50,000 rows').click();
  await expect(page.getByText('Saving 50,000 contacts')).toBeVisible({timeout: 60_000});
  await captureScreen(page, 'contactImport/progress');

  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await phone.setAirplaneMode(true);
  await getButton(page, 'Resume').click();
  await captureScreen(page, 'contactImport/interrupted');
});
