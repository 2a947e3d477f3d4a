import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {MEMBERS, setUpRulesEnvironment, WORKSPACE_PATH, type Caller} from './rulesEnvironment';

const {writeDocuments, listAllowedCallers} = setUpRulesEnvironment('demo-rules-access');

const MEMBER_COLLECTIONS = [
  'callbacks',
  'contactTags',
  'contacts',
  'crmLookups',
  'dialerAgents',
  'dialerLeads',
  'dialerSessions',
  'dialerStatuses',
  'integrations',
  'leadLists',
  'messageThreads',
  'messages',
  'numbers',
  'phoneConsents',
  'plan',
  'queueEntries',
  'queues',
  'settings',
  'users',
];
const PARTICIPANT_COLLECTIONS = ['alerts', 'calls', 'transcripts', 'voicemails'];
const KPI_COLLECTIONS = ['kpiRecords', 'kpiRollups', 'qualityRecords'];
const SUPERVISOR_COLLECTIONS = ['campaigns', 'transcriptChunks'];
const ADMIN_COLLECTIONS = [
  'dailyUsage',
  'invitations',
  'ivrDailyCounts',
  'ivrMenus',
  'ivrVersions',
  'keywordRules',
];
const PRIVATE_COLLECTIONS = [
  'commandOutboxes',
  'contactPhones',
  'crmCallLogs',
  'heartbeats',
  'integrationAuthorizations',
  'integrationCredentials',
  'invitationCounts',
  'keywordRuleVersions',
  'pendingAnalyses',
  'routingRevisions',
  'saleModels',
  'saleSamples',
  'senderSchedules',
  'wrapUps',
];
const PRIVATE_ROOT_COLLECTIONS = [
  'numberRoutes',
  'passkeys',
  'recordingDeletions',
  'signInChallenges',
  'signInCodes',
  'signInRateLimits',
  'trialRecords',
];

function buildCases(names: string[], readers: Caller[]) {
  return names.map(name => ({collectionPath: `${WORKSPACE_PATH}/${name}`, readers}));
}

describe.each([
  ...buildCases(MEMBER_COLLECTIONS, MEMBERS),
  ...buildCases(
    [...PARTICIPANT_COLLECTIONS, ...KPI_COLLECTIONS, ...SUPERVISOR_COLLECTIONS],
    ['supervisor', 'admin'],
  ),
  ...buildCases(ADMIN_COLLECTIONS, ['admin']),
  ...buildCases(PRIVATE_COLLECTIONS, []),
  ...PRIVATE_ROOT_COLLECTIONS.map(collectionPath => ({collectionPath, readers: []})),
])('$collectionPath', ({collectionPath, readers}) => {
  const documentPath = `${collectionPath}/existing`;

  beforeEach(() =>
    writeDocuments({[documentPath]: {participantIds: ['anotherAgent'], agentId: 'anotherAgent'}}),
  );

  it(`is readable by [${readers.join(', ')}]`, async () => {
    expect(await listAllowedCallers(client => getDoc(doc(client, documentPath)))).toEqual(readers);
    expect(await listAllowedCallers(client => getDocs(collection(client, collectionPath)))).toEqual(
      readers,
    );
  });

  it('is writable by no caller who does not own the document', async () => {
    expect(
      await listAllowedCallers(client => setDoc(doc(client, collectionPath, 'new'), {name: 'New'})),
    ).toEqual([]);
    expect(
      await listAllowedCallers(client => updateDoc(doc(client, documentPath), {name: 'New'})),
    ).toEqual([]);
    expect(await listAllowedCallers(client => deleteDoc(doc(client, documentPath)))).toEqual([]);
  });
});

describe.each(PARTICIPANT_COLLECTIONS)('%s with a participant', name => {
  const collectionPath = `${WORKSPACE_PATH}/${name}`;

  beforeEach(() =>
    writeDocuments({[`${collectionPath}/existing`]: {participantIds: ['agent', 'removed']}}),
  );

  it('is readable by that participant while they are a member', async () => {
    const readers = await listAllowedCallers(client =>
      getDoc(doc(client, collectionPath, 'existing')),
    );

    expect(readers).toEqual(['agent', 'supervisor', 'admin']);
  });

  it('is listable by an agent only with a filter on their own id', async () => {
    const readers = await listAllowedCallers(client =>
      getDocs(
        query(
          collection(client, collectionPath),
          where('participantIds', 'array-contains', 'agent'),
        ),
      ),
    );

    expect(readers).toEqual(['agent', 'supervisor', 'admin']);
  });
});

describe('workspaces', () => {
  beforeEach(() => writeDocuments({[WORKSPACE_PATH]: {name: 'Northwind'}}));

  it('is readable by its members', async () => {
    expect(await listAllowedCallers(client => getDoc(doc(client, WORKSPACE_PATH)))).toEqual(
      MEMBERS,
    );
  });

  it('is not listable', async () => {
    expect(await listAllowedCallers(client => getDocs(collection(client, 'workspaces')))).toEqual(
      [],
    );
  });

  it('is not writable', async () => {
    expect(
      await listAllowedCallers(client => updateDoc(doc(client, WORKSPACE_PATH), {name: 'New'})),
    ).toEqual([]);
  });

  it('denies a query across workspaces', async () => {
    expect(await listAllowedCallers(client => getDocs(collectionGroup(client, 'users')))).toEqual(
      [],
    );
  });
});
