import type {Route} from '@playwright/test';

import {ensureSeedData} from '@dev/stack/ensureSeedData';

import {captureLoadStates, captureScreen, expect, test} from '../support';
import {getButton, openContacts} from '../support/contacts';
import {openRoute} from '../support/openRoute';

test('seeded contacts', async ({config, openPhone}) => {
  await ensureSeedData(config);
  const page = await openContacts(await openPhone({email: 'alex@northwind.example'}));
  await expect(getButton(page, /^Aaron/).first()).toBeVisible();
  await captureScreen(page, 'contacts/list');

  await page.getByRole('searchbox').fill('xyz');
  await expect(getButton(page, 'Clear filters')).toBeVisible();
  await captureScreen(page, 'contacts/no-results');

  await page.getByRole('searchbox').fill('ana ruiz');
  await getButton(page, /Ana Ruiz/).click();
  await expect(page.getByRole('heading', {name: 'Ana Ruiz'})).toBeVisible();
  await captureScreen(page, 'contacts/detail');

  await getButton(page, 'Delete contact').scrollIntoViewIfNeeded();
  await captureScreen(page, 'contacts/detail-calls');
  await page.getByRole('tab', {name: 'Texts'}).click();
  await getButton(page, 'Delete contact').scrollIntoViewIfNeeded();
  await captureScreen(page, 'contacts/detail-messages');

  await getButton(page, 'Edit contact').click();
  await page.getByLabel('Tags').scrollIntoViewIfNeeded();
  await captureScreen(page, 'contacts/editor');
});

test('contact states', async ({workspace, openPhone}) => {
  const phone = await openPhone(await workspace.addMember());
  const page = await openContacts(phone);
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await captureScreen(page, 'contacts/empty');

  const restrictions = {optOutSms: true, doNotCall: true};
  const contact = await workspace.addContact({
    firstName: 'Maximiliane Alexandra',
    lastName: 'Featherstone-Haugh',
    company: 'Featherstone International Freight Forwarding',
    email: 'maximiliane.featherstone-haugh@freight.example',
    tags: ['customer', 'spring trade fair'],
    ...restrictions,
  });
  await workspace.setDocument('phoneConsents', contact.phone, restrictions);
  await workspace.addContact({id: 'unnamed', firstName: '', lastName: '', phone: '+12125550147'});
  await expect(page.getByText('No name')).toBeVisible();
  await captureScreen(page, 'contacts/list-long-name');

  await getButton(page, /Maximiliane/).click();
  await expect(page.getByText('Calls that you take or make')).toBeVisible();
  await phone.setAirplaneMode(true);
  await captureScreen(page, 'contacts/detail-offline');
  await phone.setAirplaneMode(false);
  await page.getByText('Only a supervisor').scrollIntoViewIfNeeded();
  await captureScreen(page, 'contacts/detail-restricted');

  await getButton(page, 'Edit contact').click();
  await page.getByLabel('Phone number').fill('0207');
  await page.getByRole('textbox', {name: 'Email'}).fill('max@');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'contacts/editor-errors');
});

test('load states', async ({workspace, openPhone}) => {
  await workspace.addContact();
  await captureLoadStates(await openPhone(await workspace.addMember()), [
    {name: 'contacts/list', queries: ['contacts'], openScreen: openContacts},
    {
      name: 'contacts/detail',
      documents: ['contacts'],
      openScreen: async phone => getButton(await openContacts(phone), /^Lena Weber/).click(),
    },
    {
      name: 'contacts/editor',
      documents: ['contacts'],
      openScreen: phone =>
        openRoute(phone, workspace.workspaceId, {
          name: 'ContactEditor',
          params: {contactId: 'lena'},
        }),
    },
  ]);
});

test('saving', async ({workspace, openPhone}) => {
  const phone = await openPhone(await workspace.addMember());
  const page = await openContacts(phone);
  await openRoute(phone, workspace.workspaceId, {name: 'ContactEditor', params: {}});
  await page.getByLabel('First name').fill('Ana');
  await page.getByLabel('Phone number').fill('020 7946 0321');
  const heldRequests: Route[] = [];
  await page.route('**/executeCommand', route => heldRequests.push(route));
  await getButton(page, 'Save').click();
  await captureScreen(page, 'contacts/editor-saving');

  await Promise.all(heldRequests.map(route => route.abort()));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'contacts/editor-save-failed');
});
