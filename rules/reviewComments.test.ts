import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {buildUser} from '@dev/builders/workspace';

import {setUpRulesEnvironment, WORKSPACE_PATH, type RulesRequest} from './rulesEnvironment';

const {isAllowed, listAllowedCallers, writeDocuments} = setUpRulesEnvironment('demo-rules-review');

const COMMENTS_PATH = `${WORKSPACE_PATH}/reviewComments`;
const STORED_COMMENT = {
  id: 'stored',
  callId: 'call',
  authorId: 'supervisor',
  authorName: buildUser().name,
  text: 'Offer the trial here.',
  positionMs: 1000,
  createdAt: serverTimestamp(),
};

function createComment(overrides = {}): RulesRequest {
  return (client, caller) => {
    const comment = {...STORED_COMMENT, id: `by-${caller}`, authorId: caller, ...overrides};
    return setDoc(doc(client, COMMENTS_PATH, comment.id), comment);
  };
}

function updateComment(fields: object): RulesRequest {
  return client => updateDoc(doc(client, COMMENTS_PATH, 'stored'), {...fields});
}

beforeEach(() =>
  writeDocuments({
    [`${WORKSPACE_PATH}/calls/call`]: {id: 'call', participantIds: ['agent']},
    [`${WORKSPACE_PATH}/qualityRecords/call_0`]: {agentId: 'agent'},
    [`${COMMENTS_PATH}/stored`]: STORED_COMMENT,
  }),
);

it('lets supervisors and admins comment', async () => {
  expect(await listAllowedCallers(createComment())).toEqual(['supervisor', 'admin']);
});

it('lets only the author edit a comment', async () => {
  expect(await listAllowedCallers(updateComment({text: 'Edited'}))).toEqual(['supervisor']);
});

it('lets only the author replace a comment', async () => {
  expect(await listAllowedCallers(createComment({id: 'stored'}))).toEqual(['supervisor']);
});

it('lets only the author delete a comment', async () => {
  const deleteComment: RulesRequest = client => deleteDoc(doc(client, COMMENTS_PATH, 'stored'));

  expect(await isAllowed('admin', deleteComment)).toBe(false);
  expect(await isAllowed('supervisor', deleteComment)).toBe(true);
});

it('refuses to hand a comment to another author', async () => {
  expect(await isAllowed('supervisor', updateComment({authorId: 'admin'}))).toBe(false);
});

it('limits the text to 1,000 characters', async () => {
  expect(await isAllowed('admin', createComment({text: 't'.repeat(1001)}))).toBe(false);
  expect(await isAllowed('admin', createComment({text: 't'.repeat(1000)}))).toBe(true);
});

it.each([
  {authorId: 'supervisor'},
  {authorName: 'Someone else'},
  {callId: 'unknown'},
  {text: ''},
  {positionMs: -1},
  {createdAt: 1},
  {qaScore: 100},
])('refuses a comment with %j', async overrides => {
  expect(await isAllowed('admin', createComment(overrides))).toBe(false);
});

it('shows the comments of a call to its agents, supervisors and admins', async () => {
  const listComments: RulesRequest = client =>
    getDocs(query(collection(client, COMMENTS_PATH), where('callId', '==', 'call')));

  expect(await listAllowedCallers(listComments)).toEqual(['agent', 'supervisor', 'admin']);
});

it('shows a quality record to its agent, supervisors and admins', async () => {
  const readRecord: RulesRequest = client =>
    getDoc(doc(client, WORKSPACE_PATH, 'qualityRecords', 'call_0'));

  expect(await listAllowedCallers(readRecord)).toEqual(['agent', 'supervisor', 'admin']);
});
