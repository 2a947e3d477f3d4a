import {deleteDoc, doc, setDoc} from 'firebase/firestore';

import {buildCampaign, buildCampaignDraft} from '@dev/builders/campaigns';
import {EMPTY_AUDIENCE_FILTER} from '@domain';

import {setUpRulesEnvironment, WORKSPACE_PATH, type RulesRequest} from './rulesEnvironment';

const {isAllowed, listAllowedCallers, writeDocuments} = setUpRulesEnvironment('demo-rules-drafts');

const CAMPAIGN_PATH = `${WORKSPACE_PATH}/campaigns/renewal`;

function writeDraft(overrides = {}): RulesRequest {
  return (client, caller) =>
    setDoc(doc(client, CAMPAIGN_PATH), buildCampaignDraft({ownerId: caller, ...overrides}));
}

const deleteDraft: RulesRequest = client => deleteDoc(doc(client, CAMPAIGN_PATH));

it('is created by admins only', async () => {
  expect(await listAllowedCallers(writeDraft())).toEqual(['admin']);
});

it('is replaced and deleted by its owner only', async () => {
  await writeDocuments({[CAMPAIGN_PATH]: buildCampaignDraft({ownerId: 'admin'})});

  expect(await listAllowedCallers(writeDraft({ownerId: 'admin'}))).toEqual(['admin']);
  expect(await listAllowedCallers(deleteDraft)).toEqual(['admin']);
});

it.each([
  ['another admin’s draft', buildCampaignDraft({ownerId: 'alex'})],
  ['the owner’s scheduled campaign', buildCampaign({ownerId: 'admin'})],
])('cannot replace or delete %s', async (_description, campaign) => {
  await writeDocuments({[CAMPAIGN_PATH]: campaign});

  expect(await isAllowed('admin', writeDraft())).toBe(false);
  expect(await isAllowed('admin', deleteDraft)).toBe(false);
});

it.each([
  {name: '', senderNumberId: '', body: '', localTime: ''},
  {audienceFilter: {...EMPTY_AUDIENCE_FILTER, lastContacted: {comparison: 'within', dayCount: 7}}},
])('accepts %j', async overrides => {
  expect(await isAllowed('admin', writeDraft(overrides))).toBe(true);
});

it('limits the body to 5,000 characters', async () => {
  expect(await isAllowed('admin', writeDraft({body: 'b'.repeat(5001)}))).toBe(false);
  expect(await isAllowed('admin', writeDraft({body: 'b'.repeat(5000)}))).toBe(true);
});

it.each([
  {state: 'scheduled'},
  {ownerId: 'supervisor'},
  {id: 'other'},
  {nextRunAt: 1},
  {counts: {sent: 1}},
  {name: 7},
  {audienceFilter: {tags: 'vip'}},
])('refuses %j', async overrides => {
  expect(await isAllowed('admin', writeDraft(overrides))).toBe(false);
});
