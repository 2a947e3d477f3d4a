import {buildCampaignContent, buildCampaignDraft} from '@dev/builders/campaigns';
import {createMessagingTestContext, TEST_CAMPAIGN_ID} from '@dev/testing/messaging';

const campaignId = TEST_CAMPAIGN_ID;

async function createContextWithRecipient() {
  const context = await createMessagingTestContext();
  await context.workspace.addContact({company: 'Weber Logistik GmbH'});
  return context;
}

it.each([
  ['campaignTooSoon', {localTime: '2027-01-12T15:02'}],
  ['campaignTimeNonexistent', {localTime: '2027-03-28T01:30'}],
  ['messageTooLong', {body: 'a'.repeat(1601)}],
  ['mergedMessageTooLong', {body: `${'a'.repeat(1590)} {company}`}],
  ['unknownMergeTag', {body: 'Hi {nickname}'}],
  ['smsSenderUnavailable', {senderNumberId: 'released'}],
])('refuses with %s and stores nothing', async (code, content) => {
  const {driver} = await createContextWithRecipient();

  await expect(driver.scheduleCampaign(content)).rejects.toMatchObject({code});
  expect(await driver.getCampaign()).toBeUndefined();
});

it('refuses an empty audience', async () => {
  const {driver} = await createMessagingTestContext();

  await expect(driver.scheduleCampaign()).rejects.toMatchObject({code: 'campaignAudienceEmpty'});
});

it('refuses a plan without campaigns', async () => {
  const {driver} = await createMessagingTestContext({plan: {features: []}});

  await expect(driver.scheduleCampaign()).rejects.toMatchObject({code: 'featureNotInPlan'});
});

it('refuses a supervisor', async () => {
  const {workspace, runCommand} = await createContextWithRecipient();
  const supervisor = await workspace.addUser({id: 'sofia', role: 'supervisor'});

  await expect(
    runCommand(supervisor, 'scheduleCampaign', {campaignId, content: buildCampaignContent()}),
  ).rejects.toMatchObject({code: 'permissionDenied'});
});

it('replaces the caller’s own draft', async () => {
  const {driver, workspace} = await createContextWithRecipient();
  await workspace.setDocument('campaigns', campaignId, buildCampaignDraft());

  await driver.scheduleCampaign();

  expect(await driver.getCampaign()).toMatchObject({state: 'scheduled', expectedRecipientCount: 1});
});

it('refuses another admin’s draft', async () => {
  const {driver, workspace} = await createContextWithRecipient();
  await workspace.setDocument('campaigns', campaignId, buildCampaignDraft({ownerId: 'alex'}));

  await expect(driver.scheduleCampaign()).rejects.toMatchObject({code: 'permissionDenied'});
});

it('ignores the old start time of a campaign that was moved', async () => {
  const {driver} = await createContextWithRecipient();
  await driver.scheduleCampaign();

  await driver.scheduleCampaign({localTime: '2027-01-12T16:00'});
  await driver.advancePastStart();

  expect((await driver.getCampaign()).state).toBe('scheduled');
});

it('sends nothing for a cancelled campaign', async () => {
  const {driver, admin, runCommand} = await createContextWithRecipient();
  await driver.scheduleCampaign();

  await runCommand(admin, 'cancelCampaign', {campaignId});
  await driver.advancePastStart();

  expect((await driver.getCampaign()).state).toBe('cancelled');
  expect(driver.listSentMessages()).toEqual([]);
});

it('refuses to cancel or edit a campaign that is sending', async () => {
  const {driver, admin, runCommand} = await createMessagingTestContext();
  await driver.addRecipients(1, {timezone: 'Australia/Sydney'});
  await driver.runCampaign();

  const refusal = {code: 'campaignNotScheduled'};
  await expect(runCommand(admin, 'cancelCampaign', {campaignId})).rejects.toMatchObject(refusal);
  await expect(driver.scheduleCampaign({localTime: '2027-01-13T10:00'})).rejects.toMatchObject(
    refusal,
  );
});

it.each(['pauseCampaign', 'resumeCampaign'] as const)('refuses %s before the start', async name => {
  const {driver, admin, runCommand} = await createContextWithRecipient();
  await driver.scheduleCampaign();

  await expect(runCommand(admin, name, {campaignId})).rejects.toMatchObject({
    code: 'campaignNotSending',
  });
  expect((await driver.getCampaign()).state).toBe('scheduled');
});
