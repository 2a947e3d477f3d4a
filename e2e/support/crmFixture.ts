import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';

import {buildCrmRecord} from '@dev/builders/integrations';
import type {FakeCrmAccount, FakeCrmContact} from '@dev/crm/fakeCrmAccount';
import {FakeCrmClient} from '@dev/crm/FakeCrmClient';
import {FAKE_OAUTH_CLIENT} from '@dev/crm/zendeskRoutes';
import {DAY_MS, getLocalDate} from '@domain';

import {test as baseTest} from './adminTest';

interface CrmFixture {
  /** Both the HubSpot access token and the Zendesk subdomain. */
  accountKey: string;
  customer: FakeCrmContact & {phone: string};
  updateAccount(change?: Partial<FakeCrmAccount>): Promise<FakeCrmAccount>;
  connectHubSpot(): Promise<void>;
  /** Gives Lena Weber's deals and notes to another person. */
  replaceCustomer(fields: Partial<FakeCrmContact>): Promise<FakeCrmAccount>;
  /** Opens the Integrations screen on a new phone of the admin. */
  openCatalog(): Promise<Page>;
  fillZendeskForm(page: Page): Promise<void>;
}

/** Adds the test's own fake CRM account, which knows Lena Weber. */
export const test = baseTest.extend<{crm: CrmFixture}>({
  async crm({config, admin, runCommand, openPhone}, provide) {
    const client = new FakeCrmClient(config.urls.crm);
    const accountKey = `northwind-${randomUUID().slice(0, 6)}`;
    const {company, email, deals, notes} = buildCrmRecord();
    const yesterday = Date.now() - DAY_MS;
    const closeDate = getLocalDate(Date.now() + 16 * DAY_MS, 'UTC');
    const customer = {
      firstName: 'Lena',
      lastName: 'Weber',
      phone: '+493023125101',
      company,
      email,
      deals: deals.map(deal => ({...deal, closeDate})),
      notes: notes.map(note => ({...note, createdAt: yesterday})),
      tickets: [{subject: 'Invoice shows the old address', status: 'Open', updatedAt: yesterday}],
    };
    await client.updateAccount(accountKey, {contacts: [customer]});

    await provide({
      accountKey,
      customer,
      updateAccount: change => client.updateAccount(accountKey, change),
      replaceCustomer: fields =>
        client.updateAccount(accountKey, {contacts: [{...customer, ...fields}]}),
      connectHubSpot: () =>
        runCommand(admin, 'connectIntegration', {
          system: 'hubspot',
          values: {accessToken: accountKey},
        }),
      async openCatalog() {
        const phone = await openPhone(admin);
        await phone.openTab('Settings');
        await phone.page.getByRole('button', {name: 'Integrations'}).click();
        return phone.page;
      },
      async fillZendeskForm(page) {
        await page.getByLabel('Account name').fill(`${accountKey}.zendesk.com`);
        await page.getByLabel('Client ID').fill(FAKE_OAUTH_CLIENT.clientId);
        await page.getByLabel('Client secret', {exact: true}).fill(FAKE_OAUTH_CLIENT.clientSecret);
      },
    });
  },
});
