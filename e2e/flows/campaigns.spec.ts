import {readFile} from 'node:fs/promises';

import {buildCampaignDraft, buildCampaignTime} from '@dev/builders/campaigns';
import {HOUR_MS, MINUTE_MS} from '@domain';

import {expect, test} from '../support';
import {pressButton, submitSheet} from '../support/adminSteps';
import {
  addCustomer,
  ALL_DAY_SEND_WINDOW,
  openCampaigns,
  pickCampaignTime,
} from '../support/messagingSteps';

test.use({workspaceOptions: {settings: {sendWindow: ALL_DAY_SEND_WINDOW}}});

test(
  'a campaign 2 minutes ahead is refused',
  {tag: '@acceptance-8'},
  async ({workspace, openPhone}) => {
    const admin = await workspace.addMember({role: 'admin'});
    await workspace.addNumber();
    await addCustomer(workspace, 'Ana Ruiz');
    const phone = await openPhone(admin);
    const {page} = phone;
    await openCampaigns(phone);
    await page.getByRole('button', {name: 'New campaign'}).click();
    await page.getByRole('textbox', {name: 'Name'}).fill('Flash sale');
    await page.getByRole('textbox', {name: 'Message'}).fill('Everything is 20% off today.');

    await pickCampaignTime(page, Date.now() + 2 * MINUTE_MS);
    await page.getByRole('button', {name: 'Schedule for 1 person'}).click();

    await expect(page.getByText('Pick a time at least 5 minutes from now.')).toBeVisible();
    await page.getByRole('button', {name: 'Close'}).click();
    await expect(page.getByRole('button', {name: /Flash sale.*Draft/})).toBeVisible();
  },
);

test(
  'a contact who replies STOP is excluded from the next campaign',
  {tag: '@acceptance-9'},
  async ({workspace, openPhone, carrier, fastForwardTimer}) => {
    const admin = await workspace.addMember({role: 'admin'});
    const {e164} = await workspace.addNumber();
    const ana = await addCustomer(workspace, 'Ana Ruiz');
    await addCustomer(workspace, 'Daniel Kim');
    const draft = buildCampaignDraft({
      ownerId: admin.id,
      ...buildCampaignTime(Date.now() + 2 * HOUR_MS),
    });
    await workspace.setDocument('campaigns', draft.id, draft);
    const phone = await openPhone(admin);
    const {page} = phone;

    await carrier.sendMessage({from: ana.phone, to: e164, body: 'STOP'});
    await phone.openTab('Messages');
    await page.getByRole('button', {name: 'Ana Ruiz'}).click();
    await expect(page.getByText('Opted out of texts')).toBeVisible();
    await page.getByRole('button', {name: 'Back'}).click();

    await openCampaigns(phone);
    await page.getByRole('button', {name: draft.name}).click();
    await expect(page.getByText('1 will get it · 1 opted out')).toBeVisible();
    await page.getByRole('button', {name: 'Schedule for 1 person'}).click();
    await fastForwardTimer('runCampaign');

    await page.getByRole('button', {name: /January renewal.*Done/}).click();
    await expect(page.getByText('1 opted out')).toBeVisible();
    const messages = await carrier.listMessages({phone: ana.phone, direction: 'outbound'});
    expect(messages.map(({body}) => body)).toEqual([expect.stringContaining('you have opted out')]);
  },
);

test('a campaign goes from Scheduled to Done and reports each recipient', async ({
  workspace,
  openPhone,
  carrier,
  fastForwardTimer,
}) => {
  const admin = await workspace.addMember({role: 'admin'});
  const {e164} = await workspace.addNumber();
  const ana = await addCustomer(workspace, 'Ana Ruiz', {tags: ['webinar']});
  const daniel = await addCustomer(workspace, 'Daniel Kim', {tags: ['webinar']});
  await addCustomer(workspace, 'Omar Farouk');
  await carrier.setNumberBehavior(daniel.phone, {smsOutcome: 'unreachable'});
  const phone = await openPhone(admin);
  const {page} = phone;
  await openCampaigns(phone);
  await page.getByRole('button', {name: 'New campaign'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Webinar reminder');
  await page.getByRole('textbox', {name: 'Message'}).fill('Hi {first_name}, we start at 2pm.');
  await pickCampaignTime(page, Date.now() + 2 * HOUR_MS);
  await page.getByRole('button', {name: 'Edit audience'}).click();
  await page.getByRole('button', {name: /^Tags/}).click();
  await page.getByRole('checkbox', {name: 'webinar'}).click();
  await page.getByRole('button', {name: 'Done', exact: true}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Schedule for 2 people'}).click();
  await expect(page.getByRole('button', {name: /Webinar reminder.*Scheduled/})).toBeVisible();

  await fastForwardTimer('runCampaign');

  await page.getByRole('button', {name: /Webinar reminder.*50% delivered.*Done/}).click();
  expect(await carrier.listMessages({phone: ana.phone})).toMatchObject([
    {body: 'Hi Ana, we start at 2pm.'},
  ]);
  await page.getByRole('button', {name: '1 Failed'}).click();
  await expect(page.getByRole('button', {name: /Daniel Kim.*Phone unreachable/})).toBeVisible();

  await carrier.sendMessage({from: ana.phone, to: e164, body: 'See you there'});
  await page.getByRole('tab', {name: 'Overview'}).click();
  await page.getByRole('button', {name: '1 Replies'}).click();
  await expect(page.getByRole('button', {name: /Ana Ruiz.*Replied/})).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Export results'}).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Failed,Phone unreachable',
  );
});

test('an admin sends a test, schedules the campaign and cancels it', async ({
  workspace,
  openPhone,
  carrier,
  fastForwardTimer,
}) => {
  const admin = await workspace.addMember({role: 'admin'});
  await workspace.addNumber();
  const ana = await addCustomer(workspace, 'Ana Ruiz');
  const testPhone = await workspace.reserveCustomerNumber();
  const phone = await openPhone(admin);
  const {page} = phone;
  await openCampaigns(phone);
  await pressButton(page, 'New campaign');
  await page.getByRole('textbox', {name: 'Name'}).fill('Flash sale');
  await page.getByRole('textbox', {name: 'Message'}).pressSequentially('Hi');
  await pressButton(page, 'First name');

  await pressButton(page, 'Send me a test');
  await page.getByLabel('Your mobile number').fill(testPhone);
  await submitSheet(page, 'Send test');
  expect(await carrier.listMessages({phone: testPhone})).toMatchObject([{body: 'Hi Ana'}]);

  await pressButton(page, /London time/);
  await pressButton(page, 'Tomorrow, 10:00');
  await submitSheet(page, 'Continue');
  await pressButton(page, 'Schedule for 1 person');
  await pressButton(page, /^Flash sale.*Scheduled/);
  await pressButton(page, 'Cancel send');
  await pressButton(page, 'Cancel campaign');
  await expect
    .poll(() => workspace.listDocuments('campaigns'))
    .toMatchObject([{state: 'cancelled'}]);

  await fastForwardTimer('runCampaign');
  expect(await carrier.listMessages({phone: ana.phone})).toEqual([]);
});
