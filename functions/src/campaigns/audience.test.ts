import {buildCampaignContent} from '@dev/builders/campaigns';
import {TEST_TIME} from '@dev/builders/workspace';
import {createMessagingTestContext, getRecipientPhone, LENA_PHONE} from '@dev/testing/messaging';
import {EMPTY_AUDIENCE_FILTER, type AudienceFilter} from '@domain';

import {INITIAL_AUDIENCE_PROGRESS, iterateAudience} from './iterateAudience';
import {validateAudience} from './scheduleCampaign';

async function createPreviewContext(options?: Parameters<typeof createMessagingTestContext>[0]) {
  const context = await createMessagingTestContext(options);
  const previewCampaign = (filter: Partial<AudienceFilter> = {}) =>
    context.runCommand(context.admin, 'previewCampaign', {
      audienceFilter: {...EMPTY_AUDIENCE_FILTER, ...filter},
      senderNumberId: context.sender.id,
      schedule: buildCampaignContent(),
    });
  return {...context, previewCampaign};
}

it('counts each exclusion under its first reason, in the preview and at send time', async () => {
  const {driver, workspace, previewCampaign} = await createPreviewContext({
    settings: {blockedCountries: ['AU', 'GB']},
  });
  await workspace.addContact();
  await workspace.addContact({id: 'optedOutLandline', phone: '+442079460301'});
  await workspace.addContact({id: 'blockedLandline', phone: '+442079460302'});
  await workspace.addContact({id: 'blockedMobile', phone: '+61491570156'});
  await workspace.setDocument('phoneConsents', '+442079460301', {optOutSms: true});
  const exclusions = {optedOut: 1, landline: 1, blocked: 1, overLimit: 0};

  expect(await previewCampaign()).toMatchObject({recipientCount: 1, exclusions});
  expect(await driver.runCampaign()).toMatchObject({counts: {targeted: 1}, exclusions});
});

it.each(['STOP', 'please stop texting me'])(
  'excludes a contact who was added after their number replied "%s"',
  async body => {
    const {driver, workspace, previewCampaign} = await createPreviewContext();
    await driver.receiveMessage(body);
    await workspace.addContact();

    expect(await previewCampaign()).toMatchObject({recipientCount: 0, exclusions: {optedOut: 1}});
  },
);

it('previews one recipient and sends one message for two contacts with one number', async () => {
  const {driver, previewCampaign} = await createPreviewContext();
  await driver.addRecipients(2, {phone: LENA_PHONE});

  expect((await previewCampaign()).recipientCount).toBe(1);
  await driver.runCampaign();

  expect(driver.listSentMessages()).toHaveLength(1);
});

it('evaluates the filter at send time', async () => {
  const {driver, workspace} = await createPreviewContext();
  await driver.addRecipients(2, {tags: ['renewal']});
  await driver.scheduleCampaign({audienceFilter: {...EMPTY_AUDIENCE_FILTER, tags: ['renewal']}});

  await workspace.updateDocument('contacts', 'recipient0', {tags: []});
  await workspace.addContact({tags: ['renewal']});
  await driver.advancePastStart();

  expect(driver.listSentMessages().map(({to}) => to)).toEqual([getRecipientPhone(1), LENA_PHONE]);
});

it('limits the audience to the contacts that remain on a lead list', async () => {
  const {driver, workspace, previewCampaign} = await createPreviewContext();
  await driver.addRecipients(3);
  await workspace.setDocument('leadLists', 'leads', {
    id: 'leads',
    name: 'January leads',
    contactIds: ['recipient2', 'deleted', 'recipient0'],
    latestSessionId: null,
    createdBy: 'maya',
    createdAt: TEST_TIME,
  });

  const {sample} = await previewCampaign({leadListId: 'leads'});

  expect(sample.map(({phone}) => phone)).toEqual([getRecipientPhone(0), getRecipientPhone(2)]);
});

it('reaches no one if the lead list was deleted', async () => {
  const {driver, previewCampaign} = await createPreviewContext();
  await driver.addRecipients(3);

  expect((await previewCampaign({leadListId: 'deleted'})).recipientCount).toBe(0);
});

it('estimates who is held and when the last message goes out', async () => {
  const {driver, workspace, previewCampaign} = await createPreviewContext();
  await driver.addRecipients(3);
  await workspace.addContact({timezone: 'America/Los_Angeles'});

  expect((await previewCampaign()).delivery).toEqual({
    finishAt: Date.parse('2027-01-12T16:00:00.125Z'),
    heldCount: 1,
    expiredCount: 0,
  });
});

it('excludes recipients past the 100,000th', async () => {
  const {driver, workspaceContext} = await createPreviewContext();
  await driver.addRecipients(3);
  const start = {...INITIAL_AUDIENCE_PROGRESS, recipientCount: 99_999};

  const page = await iterateAudience(
    workspaceContext,
    EMPTY_AUDIENCE_FILTER,
    TEST_TIME,
    start,
  ).next();

  expect(page.value.progress).toMatchObject({recipientCount: 100_000, exclusions: {overLimit: 2}});
});

it('refuses to schedule an audience past the 100,000th recipient', async () => {
  const {driver, workspaceContext} = await createPreviewContext();
  await driver.addRecipients(1);
  const start = {...INITIAL_AUDIENCE_PROGRESS, recipientCount: 100_000};
  const pages = iterateAudience(workspaceContext, EMPTY_AUDIENCE_FILTER, TEST_TIME, start);

  await expect(validateAudience(pages, 'Hello')).rejects.toMatchObject({
    code: 'campaignAudienceTooLarge',
    params: {limit: 100_000},
  });
});

it('advances the cursor past a page in which no contact matches', async () => {
  const {driver, workspaceContext} = await createPreviewContext();
  await driver.addRecipients(3);
  const filter: AudienceFilter = {...EMPTY_AUDIENCE_FILTER, countries: ['FR']};

  const page = await iterateAudience(workspaceContext, filter, TEST_TIME).next();

  expect(page.value.progress).toMatchObject({cursor: getRecipientPhone(2), recipientCount: 0});
});

it('finds an opt-out behind more consents than the audience has contacts', async () => {
  const {workspace, previewCampaign} = await createPreviewContext();
  await workspace.addContact({id: 'subscribed', phone: getRecipientPhone(0)});
  await workspace.addContact({id: 'optedOut', phone: getRecipientPhone(4)});
  for (const index of [1, 2, 3, 4]) {
    await workspace.setDocument('phoneConsents', getRecipientPhone(index), {optOutSms: true});
  }

  expect(await previewCampaign()).toMatchObject({recipientCount: 1, exclusions: {optedOut: 1}});
});
