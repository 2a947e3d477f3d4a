import {ClientError} from '@core/errors';
import {buildIvrMenu, buildIvrNode, buildIvrTree} from '@dev/builders/calls';

import {DraftAutosaver} from './DraftAutosaver';

function createAutosaver() {
  const sendDraft = jest.fn(async ({revision}) => ({revision: revision + 1}));
  const autosaver = new DraftAutosaver(buildIvrMenu({revision: 1}), sendDraft);
  return {
    autosaver,
    sendDraft,
    editPrompt: (prompt: string) => autosaver.editTree(buildIvrTree(buildIvrNode({prompt}))),
    listRequests: () =>
      sendDraft.mock.calls.map(([{draft, revision}]) => [draft.nodes[0].prompt, revision]),
  };
}

it('merges the edits made during a save into the next request', async () => {
  const {autosaver, editPrompt, listRequests} = createAutosaver();

  ['A', 'B', 'C'].forEach(editPrompt);

  expect(await autosaver.saveChanges()).toBe(3);
  expect(listRequests()).toEqual([
    ['A', 1],
    ['C', 2],
  ]);
});

it('repeats an unconfirmed save before a later edit', async () => {
  const {autosaver, sendDraft, editPrompt, listRequests} = createAutosaver();
  sendDraft.mockRejectedValueOnce(new ClientError('timeout', 'saveIvrDraft timed out'));
  editPrompt('A');
  expect(await autosaver.saveChanges()).toBeNull();

  editPrompt('B');
  await autosaver.saveChanges();

  expect(listRequests()).toEqual([
    ['A', 1],
    ['A', 1],
    ['B', 2],
  ]);
});
