import {buildIvrMenu} from '@dev/builders/calls';
import {buildCampaign} from '@dev/builders/campaigns';
import {createWorkspaceFixture} from '@dev/builders/WorkspaceFixture';
import {createAdminTestContext} from '@dev/testing/createAdminTestContext';
import {ALWAYS_OPEN_HOURS} from '@domain';

import {getNumberRouteRef, loadSettings} from '../server';

const LONDON_SEARCH = {
  country: 'GB',
  areaCode: '020',
  capabilities: {voice: true, sms: false},
} as const;

it('omits a reserved number from the search results', async () => {
  const {runAdminCommand, workspace} = await createAdminTestContext();
  await workspace.addNumber({e164: '+442079460200', state: 'pending'});

  const [offer] = await runAdminCommand('searchNumbers', LONDON_SEARCH);

  expect(offer.e164).toBe('+442079460201');
});

it('refuses a search by a supervisor', async () => {
  const {runCommand, workspace} = await createAdminTestContext();
  const supervisor = await workspace.addUser({role: 'supervisor'});

  await expect(runCommand(supervisor, 'searchNumbers', LONDON_SEARCH)).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

it('rings the user that a number is assigned to', async () => {
  const {runAdminCommand, workspace, driver} = await createAdminTestContext();
  await Promise.all([workspace.addNumber(), driver.addAgent()]);

  await runAdminCommand('assignNumber', {numberId: 'london', target: {type: 'user', id: 'maya'}});

  expect(await driver.getRingingAgentId(await driver.receiveCall())).toBe('maya');
});

it("refuses another workspace's queue as a target", async () => {
  const {runAdminCommand, workspace, firestore} = await createAdminTestContext();
  const contoso = await createWorkspaceFixture(firestore, {workspace: {id: 'contoso'}});
  await Promise.all([workspace.addNumber(), contoso.addQueue()]);

  await expect(
    runAdminCommand('assignNumber', {numberId: 'london', target: {type: 'queue', id: 'support'}}),
  ).rejects.toMatchObject({code: 'targetMissing'});
});

it('refuses an unpublished menu as closedTarget', async () => {
  const {runAdminCommand, workspace} = await createAdminTestContext();
  await workspace.addNumber();
  await workspace.setDocument('ivrMenus', 'main', buildIvrMenu({publishedRevision: null}));

  await expect(
    runAdminCommand('setBusinessHours', {
      numberIds: ['london'],
      businessHours: {...ALWAYS_OPEN_HOURS, closedTarget: {type: 'ivr', id: 'main'}},
    }),
  ).rejects.toMatchObject({code: 'targetUnpublished'});
});

it('sends callers to closedTarget while isClosedNow is set', async () => {
  const {runAdminCommand, driver} = await createAdminTestContext();
  await driver.addQueueWithNumber();
  const closedTarget = {type: 'message', text: 'Back on Monday.'} as const;

  await runAdminCommand('setBusinessHours', {
    numberIds: ['london'],
    businessHours: {...ALWAYS_OPEN_HOURS, isClosedNow: true, closedTarget},
  });

  expect(await driver.listPrompts(await driver.receiveCall())).toEqual(['Back on Monday.']);
});

it('refuses a pending number as the default caller ID', async () => {
  const {runAdminCommand, workspace} = await createAdminTestContext();
  await workspace.addNumber({state: 'pending'});

  await expect(runAdminCommand('setDefaultNumber', {numberId: 'london'})).rejects.toMatchObject({
    code: 'numberCannotCall',
  });
});

it('passes the default caller ID on when its number is released', async () => {
  const {runAdminCommand, workspace} = await createAdminTestContext();
  await workspace.addNumber();
  await workspace.addNumber({id: 'leeds', e164: '+441134960200'});
  await runAdminCommand('setDefaultNumber', {numberId: 'london'});

  await runAdminCommand('releaseNumber', {numberId: 'london'});

  expect((await loadSettings(workspace)).defaultNumberId).toBe('leeds');
});

it('removes the route of a released number', async () => {
  const {runAdminCommand, workspace, firestore} = await createAdminTestContext();
  const {e164} = await workspace.addNumber();

  await runAdminCommand('releaseNumber', {numberId: 'london'});

  expect((await getNumberRouteRef(firestore, e164).get()).exists).toBe(false);
});

it("keeps another workspace's route when a failed number is removed", async () => {
  const {runAdminCommand, workspace, firestore} = await createAdminTestContext();
  const contoso = await createWorkspaceFixture(firestore, {workspace: {id: 'contoso'}});
  await workspace.addNumber({state: 'failed'});
  const {e164} = await contoso.addNumber();

  await runAdminCommand('releaseNumber', {numberId: 'london'});

  expect((await getNumberRouteRef(firestore, e164).get()).data()?.workspaceId).toBe('contoso');
});

it('keeps a number that the carrier has not released', async () => {
  const {runAdminCommand, workspace, carrier} = await createAdminTestContext();
  await workspace.addNumber();
  carrier.failNextCommand({name: 'releaseNumber', code: 'unavailable', count: 3});

  await expect(runAdminCommand('releaseNumber', {numberId: 'london'})).rejects.toMatchObject({
    code: 'carrierUnavailable',
  });

  expect(await workspace.listDocuments('numbers')).toHaveLength(1);
});

it('refuses to release the sender of a scheduled campaign', async () => {
  const {runAdminCommand, workspace} = await createAdminTestContext();
  const campaign = buildCampaign({name: 'Renewals', state: 'scheduled', senderNumberId: 'london'});
  await workspace.addNumber();
  await workspace.setDocument('campaigns', campaign.id, campaign);

  await expect(runAdminCommand('releaseNumber', {numberId: 'london'})).rejects.toMatchObject({
    code: 'numberSendsCampaign',
    params: {usages: 'Renewals'},
  });
});
