import {collection, doc, getDoc, getDocs, query, updateDoc, where} from 'firebase/firestore';

import {setUpRulesEnvironment, WORKSPACE_PATH} from './rulesEnvironment';

const {writeDocuments, listAllowedCallers} = setUpRulesEnvironment('demo-rules-kpis');

describe.each(['kpiRollups', 'kpiRecords'])('%s', name => {
  const path = `${WORKSPACE_PATH}/${name}`;

  beforeEach(() =>
    writeDocuments({
      [`${path}/agent`]: {agentId: 'agent'},
      [`${path}/anotherAgent`]: {agentId: 'anotherAgent'},
      [`${path}/removed`]: {agentId: 'removed'},
      [`${path}/allAgents`]: {agentId: null},
    }),
  );

  it.each([
    ['agent', ['agent', 'supervisor', 'admin']],
    ['anotherAgent', ['supervisor', 'admin']],
    ['removed', ['supervisor', 'admin']],
    ['allAgents', ['supervisor', 'admin']],
  ])('the figures of %s are readable by %j', async (id, expectedReaders) => {
    const readers = await listAllowedCallers(client => getDoc(doc(client, path, id)));

    expect(readers).toEqual(expectedReaders);
  });

  it.each([
    ['agent', ['agent', 'supervisor', 'admin']],
    [null, ['supervisor', 'admin']],
  ])('a query for agentId %s is allowed for %j', async (agentId, expectedReaders) => {
    const readers = await listAllowedCallers(client =>
      getDocs(query(collection(client, path), where('agentId', '==', agentId))),
    );

    expect(readers).toEqual(expectedReaders);
  });

  it('is not writable by the agent whom it describes', async () => {
    const writers = await listAllowedCallers(client =>
      updateDoc(doc(client, path, 'agent'), {date: '2027-01-12'}),
    );

    expect(writers).toEqual([]);
  });
});
