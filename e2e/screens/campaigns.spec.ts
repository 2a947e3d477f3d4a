import {buildCampaign, buildCampaignTime} from '@dev/builders/campaigns';
import {HOUR_MS} from '@domain';

import {
  captureLoadStates,
  captureScreen,
  ensureSeedData,
  expect,
  test,
  type Phone,
} from '../support';
import {pressButton} from '../support/adminSteps';
import {openCampaigns} from '../support/messagingSteps';

const ADMIN_LOGIN = {email: 'alex@northwind.example'};

test('seeded results', async ({config, openPhone}) => {
  await ensureSeedData(config);
  const phone = await openPhone(ADMIN_LOGIN);
  const {page} = phone;
  await openCampaigns(phone);
  await expect(page.getByText('Holiday hours')).toBeVisible();
  await captureScreen(page, 'campaigns/list');

  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('xyz');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'campaigns/no-results');
  await pressButton(page, 'Close search');

  await page.getByRole('button', {name: 'Product update'}).click();
  await expect(page.getByText('Left out')).toBeVisible();
  await captureScreen(page, 'campaigns/results');

  await page.getByRole('tab', {name: 'Recipients'}).click();
  await expect(page.getByRole('button', {name: /\+1 206/}).first()).toBeVisible();
  await captureScreen(page, 'campaigns/recipients');

  await page.getByRole('button', {name: /^Show,/}).click();
  await captureScreen(page, 'campaigns/recipient-filter');
});

test('seeded editor', async ({config, openPhone}) => {
  await ensureSeedData(config);
  const phone = await openPhone(ADMIN_LOGIN);
  const {page} = phone;
  await openCampaigns(phone);
  await page.getByRole('button', {name: 'Webinar reminder'}).click();
  await expect(page.getByText('Tag: webinar')).toBeVisible();
  await captureScreen(page, 'campaigns/scheduled');

  await pressButton(page, 'Cancel send');
  await captureScreen(page, 'campaigns/cancel-dialog');
  await pressButton(page, 'Keep it');

  await page.getByRole('button', {name: 'Edit', exact: true}).click();
  await expect(page.getByText('will get it')).toBeVisible();
  await captureScreen(page, 'campaigns/editor');

  await page.getByRole('button', {name: 'London time'}).click();
  await captureScreen(page, 'campaigns/schedule-sheet');
  await page.getByRole('button', {name: 'Continue'}).click();

  await page.getByRole('button', {name: 'Edit audience'}).click();
  await captureScreen(page, 'campaigns/audience-sheet');
  await pressButton(page, /^Last contacted/);
  await captureScreen(page, 'campaigns/last-contacted-sheet');
  await page.getByRole('radio', {name: 'Any'}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  // A closing sheet restores the focus, which resets the scroll position.
  await expect(page.getByRole('button', {name: 'Continue'})).toBeHidden();

  await page.getByText('Estimated finish').evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'campaigns/editor-preview');

  await page.getByRole('button', {name: 'Send me a test'}).click();
  await page.getByLabel('Your mobile number').fill('12345');
  await page.getByRole('button', {name: 'Send test'}).click();
  await captureScreen(page, 'campaigns/test-sheet');
});

test('first campaign', async ({workspace, openPhone}) => {
  await workspace.addNumber();
  const phone = await openPhone(await workspace.addMember({role: 'admin'}));
  const {page} = phone;
  await openCampaigns(phone);
  await expect(page.getByText('Create your first campaign')).toBeVisible();
  await captureScreen(page, 'campaigns/empty');

  await workspace.updateDocument('plan', 'current', {features: []});
  await expect(page.getByText('Text many people at once')).toBeVisible();
  await captureScreen(page, 'campaigns/locked');

  await workspace.updateDocument('plan', 'current', {features: ['campaigns']});
  await page.getByRole('button', {name: 'New campaign'}).click();
  await expect(page.getByText('No one will get it')).toBeVisible();
  await captureScreen(page, 'campaigns/editor-new');

  await page.getByRole('textbox', {name: 'Message'}).fill('Hi {nickname}, we’re open late today.');
  await page.getByRole('button', {name: 'Schedule', exact: true}).click();
  await expect(page.getByText('Draft saved')).toBeVisible();
  await captureScreen(page, 'campaigns/editor-errors');
  await page
    .getByRole('heading', {name: 'Message', exact: true})
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'campaigns/editor-unknown-tag');

  await phone.setAirplaneMode(true);
  await page.getByRole('textbox', {name: 'Name'}).fill('Late opening');
  await expect(page.getByText('Draft not saved')).toBeVisible();
  await captureScreen(page, 'campaigns/editor-offline');
});

test('large campaign', async ({workspace, openPhone}) => {
  await workspace.addNumber({messagesPerSecond: 100});
  const campaign = buildCampaign({
    name: 'International customer appreciation week',
    state: 'sending',
    ...buildCampaignTime(Date.now()),
    nextRunAt: null,
    isAudienceComplete: true,
    counts: {
      targeted: 100_000,
      queued: 36_000,
      sent: 62_400,
      delivered: 58_113,
      failed: 1560,
      unconfirmed: 40,
    },
  });
  await workspace.setDocument('campaigns', campaign.id, campaign);
  const phone = await openPhone(await workspace.addMember({role: 'admin'}));
  const {page} = phone;
  await openCampaigns(phone);
  await expect(page.getByText('About 8 min left')).toBeVisible();
  await captureScreen(page, 'campaigns/list-large');

  await workspace.updateDocument('campaigns', campaign.id, {stallReason: 'dailyLimit'});
  await page.getByRole('button', {name: campaign.name}).click();
  await expect(page.getByText('Sending continues after midnight')).toBeVisible();
  await captureScreen(page, 'campaigns/results-stalled');

  await workspace.updateDocument('campaigns', campaign.id, {
    stallReason: null,
    nextRunAt: Date.now() + 6 * HOUR_MS,
    counts: {
      ...campaign.counts,
      targeted: 1248,
      queued: 0,
      held: 452,
      sent: 790,
      delivered: 724,
      failed: 6,
      unconfirmed: 0,
    },
  });
  await expect(page.getByText('Next texts go out')).toBeVisible();
  await captureScreen(page, 'campaigns/results-held');

  await page.getByRole('button', {name: 'Pause'}).click();
  await expect(page.getByRole('button', {name: 'Resume'})).toBeVisible();
  await captureScreen(page, 'campaigns/results-paused');
});

test('load states', async ({workspace, openPhone}) => {
  test.slow();
  await workspace.addNumber();
  const campaign = buildCampaign({
    ...buildCampaignTime(Date.now()),
    state: 'paused',
    nextRunAt: null,
    counts: {targeted: 110, queued: 110},
  });
  await workspace.setDocument('campaigns', campaign.id, campaign);

  async function openResults(phone: Phone) {
    await openCampaigns(phone);
    await pressButton(phone.page, /^January renewal/);
  }

  await captureLoadStates(await openPhone(await workspace.addMember({role: 'admin'})), [
    {name: 'campaigns/list', queries: ['campaigns'], openScreen: openCampaigns},
    {name: 'campaigns/results', documents: ['campaigns'], openScreen: openResults},
    {
      name: 'campaigns/recipients',
      queries: ['messages'],
      async openScreen(phone) {
        await openResults(phone);
        await phone.page.getByRole('tab', {name: 'Recipients'}).click();
      },
    },
    {
      name: 'campaigns/editor',
      queries: ['numbers'],
      async openScreen(phone) {
        await openCampaigns(phone);
        await pressButton(phone.page, 'New campaign');
      },
    },
  ]);
});
