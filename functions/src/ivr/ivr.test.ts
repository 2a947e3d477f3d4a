import {buildIvrNode, buildIvrTree} from '@dev/builders/calls';
import {buildNestedIvrTree} from '@dev/builders/ivr';
import {createAdminTestContext} from '@dev/testing/createAdminTestContext';
import type {IvrNode} from '@domain';

const NEW_PROMPT = 'We have moved.';

/** The number targets the menu "main", published at revision 1, whose digit 1 leads to "support". */
async function createMenuContext() {
  const context = await createAdminTestContext();
  const {driver, runAdminCommand} = context;
  await driver.addQueueWithNumber({}, {assignedTo: {type: 'ivr', id: 'main'}});
  await driver.publishMenu();
  return {
    ...context,
    saveRootNode: (overrides: Partial<IvrNode>) =>
      runAdminCommand('saveIvrDraft', {
        menuId: 'main',
        revision: 1,
        draft: buildIvrTree(buildIvrNode(overrides)),
      }),
    publishRevision: (revision: number) =>
      runAdminCommand('publishIvrMenu', {menuId: 'main', revision}),
    listNewCallPrompts: async () => driver.listPrompts(await driver.receiveCall()),
  };
}

it('keeps a saved draft from callers', async () => {
  const {saveRootNode, listNewCallPrompts} = await createMenuContext();

  await saveRootNode({prompt: NEW_PROMPT});

  expect(await listNewCallPrompts()).toEqual(['For support, press 1.']);
});

it('plays a published draft to new callers', async () => {
  const {saveRootNode, publishRevision, listNewCallPrompts} = await createMenuContext();
  await saveRootNode({prompt: NEW_PROMPT});

  await publishRevision(2);

  expect(await listNewCallPrompts()).toEqual([NEW_PROMPT]);
});

it('finishes a call on the version that it began with', async () => {
  const {saveRootNode, publishRevision, driver} = await createMenuContext();
  const callId = await driver.receiveCall();
  await saveRootNode({options: [{digit: '1', target: {type: 'voicemail'}}]});
  await publishRevision(2);

  await driver.pressDigits(callId, '1');

  expect((await driver.getCall(callId)).queueId).toBe('support');
});

it('returns the issues of a draft instead of publishing it', async () => {
  const {runAdminCommand, workspace} = await createAdminTestContext();
  await runAdminCommand('createIvrMenu', {menuId: 'night', name: 'Night'});

  const {issues} = await runAdminCommand('publishIvrMenu', {menuId: 'night', revision: 1});

  expect(issues).toEqual([{code: 'emptyPrompt', nodeId: 'root', field: 'prompt'}]);
  expect(await workspace.listDocuments('ivrVersions')).toEqual([]);
});

it('refuses a timeout loop through another menu', async () => {
  const {saveRootNode, publishRevision, driver} = await createMenuContext();
  const draft = buildIvrTree(buildIvrNode({timeoutTarget: {type: 'ivr', id: 'main'}}));
  await driver.publishMenu({id: 'night', draft});
  await saveRootNode({timeoutTarget: {type: 'ivr', id: 'night'}});

  expect((await publishRevision(2)).issues).toMatchObject([{code: 'timeoutLoop'}]);
});

it('refuses to publish a revision that someone has since changed', async () => {
  const {saveRootNode, publishRevision} = await createMenuContext();
  await saveRootNode({prompt: NEW_PROMPT});

  await expect(publishRevision(1)).rejects.toMatchObject({code: 'ivrMenuChanged'});
});

it('accepts one of two concurrent saves', async () => {
  const {saveRootNode} = await createMenuContext();

  const results = await Promise.allSettled([
    saveRootNode({prompt: 'A'}),
    saveRootNode({prompt: 'B'}),
  ]);

  expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
    {reason: {code: 'ivrMenuChanged'}},
  ]);
});

it('returns the same revision for a repeated save', async () => {
  const {saveRootNode} = await createMenuContext();
  await saveRootNode({prompt: NEW_PROMPT});

  expect(await saveRootNode({prompt: NEW_PROMPT})).toEqual({revision: 2});
});

it('creates one version for two concurrent publish requests', async () => {
  const {saveRootNode, publishRevision, workspace} = await createMenuContext();
  await saveRootNode({prompt: NEW_PROMPT});

  await Promise.all([publishRevision(2), publishRevision(2)]);

  expect(await workspace.listDocuments('ivrVersions')).toMatchObject([
    {revision: 1},
    {revision: 2},
  ]);
});

it('restores the published tree and name when the draft is discarded', async () => {
  const {saveRootNode, runAdminCommand} = await createMenuContext();
  await saveRootNode({name: 'Renamed'});

  const menu = await runAdminCommand('discardIvrDraft', {menuId: 'main', revision: 2});

  expect(menu).toMatchObject({
    name: 'Main menu',
    draft: buildIvrTree(),
    revision: 3,
    publishedRevision: 3,
  });
});

it.each([
  ['ivrTooDeep', buildNestedIvrTree(6, 1)],
  ['ivrTooManyNodes', buildNestedIvrTree(51, 9)],
  ['invalidInput', {...buildIvrTree(), rootNodeId: 'absent'}],
  ['invalidInput', buildIvrTree(buildIvrNode(), buildIvrNode())],
])('refuses a draft with %s', async (code, draft) => {
  const {runAdminCommand} = await createMenuContext();

  await expect(
    runAdminCommand('saveIvrDraft', {menuId: 'main', revision: 1, draft}),
  ).rejects.toMatchObject({code});
});

it('refuses to delete a menu that a number targets', async () => {
  const {runAdminCommand} = await createMenuContext();

  await expect(runAdminCommand('deleteIvrMenu', {menuId: 'main'})).rejects.toMatchObject({
    code: 'targetInUse',
    params: {usages: '+44 20 7946 0100'},
  });
});

it('lets a call finish in a menu that has been deleted', async () => {
  const {runAdminCommand, driver} = await createMenuContext();
  const callId = await driver.receiveCall();
  await runAdminCommand('assignNumber', {numberId: 'london', target: {type: 'voicemail'}});
  await runAdminCommand('deleteIvrMenu', {menuId: 'main'});

  await driver.pressDigits(callId, '1');

  expect((await driver.getCall(callId)).queueId).toBe('support');
});
