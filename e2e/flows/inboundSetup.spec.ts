import type {Page} from '@playwright/test';

import {expect, test} from '../support';
import {
  addAdmin,
  chooseRadio,
  openSettingsRow,
  pressButton,
  submitSheet,
} from '../support/adminSteps';

/** Buys the first result and returns it as displayed. Each test searches its own area code. */
async function buyUkNumber(page: Page, areaCode: string): Promise<string> {
  await page.getByLabel('Area code').fill(areaCode);
  const result = page.getByText(new RegExp(`^\\+44 ${areaCode} `)).first();
  const displayedNumber = await result.innerText();
  await result.click();
  await pressButton(page, 'Buy for $1.50 a month');
  await expect(page.getByRole('button', {name: 'Release number'})).toBeVisible();
  return displayedNumber;
}

test(
  'a bought UK number is listed under Numbers',
  {tag: '@acceptance-1'},
  async ({workspace, openPhone}) => {
    const phone = await openPhone(await addAdmin(workspace));
    const {page} = phone;
    await openSettingsRow(phone, 'Numbers');
    await pressButton(page, 'Buy a number');

    const displayedNumber = await buyUkNumber(page, '161');
    await pressButton(page, 'Back');

    await expect(page.getByRole('button', {name: displayedNumber})).toContainText('Manchester');
  },
);

test('a caller goes through the number, menu and queue that an admin builds', async ({
  workspace,
  openPhone,
  carrier,
}) => {
  test.slow();
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;

  await pressButton(page, 'Start');
  const displayedNumber = await buyUkNumber(page, '113');
  await pressButton(page, 'Back');
  await expect(page.getByText('2 of 5 steps done')).toBeVisible();

  await pressButton(page, 'Start');
  await page.getByLabel('Name', {exact: true}).fill('Support');
  await pressButton(page, 'Create queue');
  await expect(page.getByRole('button', {name: 'Finish setting up'})).toBeVisible();

  await openSettingsRow(phone, 'Phone menus');
  await pressButton(page, 'New menu');
  await submitSheet(page, 'Create menu');
  await pressButton(page, 'Add option');
  await chooseRadio(page, 'Key 2');
  await chooseRadio(page, /^Support/);
  await submitSheet(page);
  await pressButton(page, 'Publish');
  await pressButton(page, /Callers would hear silence/);
  await pressButton(page, 'Write it from the options');
  await submitSheet(page);
  await pressButton(page, 'Publish');
  await pressButton(page, /^Connect a number/);
  await chooseRadio(page, /Now goes to Support/);
  await expect(page.getByRole('button', {name: 'Always open'})).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await phone.openTab('Home');
  await pressButton(page, 'Your status, Offline');
  await chooseRadio(page, 'Available');

  const legId = await carrier.placeCall({
    from: await workspace.reserveCustomerNumber(),
    to: displayedNumber.replaceAll(' ', ''),
  });
  await expect
    .poll(async () => (await carrier.getLeg(legId)).promptText)
    .toBe('Welcome to Northwind. For Support, press 2.');
  await expect.poll(() => carrier.pressDigits(legId, '2')).toBe(true);

  await expect(page.getByRole('button', {name: 'Answer', exact: true})).toBeVisible();
  await expect(page.getByText('Main menu › 2 Support')).toBeVisible();
  await carrier.hangUp(legId);
});

test('callers hear the closed message that an admin sets', async ({
  workspace,
  openPhone,
  carrier,
}) => {
  const {e164} = await workspace.addNumber({assignedTo: {type: 'voicemail'}});
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await openSettingsRow(phone, 'Opening hours');
  await pressButton(page, /Always open/);
  await page.getByRole('switch', {name: 'Closed now'}).click();
  await pressButton(page, /^When closed/);
  await chooseRadio(page, 'Message');
  await page.getByLabel('What callers hear').fill('We are back on Monday.');
  await submitSheet(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', {name: 'Closed until you reopen'})).toBeVisible();

  const legId = await carrier.placeCall({from: await workspace.reserveCustomerNumber(), to: e164});

  await expect
    .poll(async () => (await carrier.getLeg(legId)).heardAudio.map(({text}) => text))
    .toContain('We are back on Monday.');
});
