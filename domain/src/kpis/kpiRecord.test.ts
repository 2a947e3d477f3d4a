import {buildAnsweredVisit, buildCallRing, buildCallWithVisits} from '@dev/builders/kpis';

import {listKpiRecords} from './kpiRecord';

it('stores one record for a call with one queue and one agent', () => {
  expect(listKpiRecords(buildCallWithVisits([buildAnsweredVisit()]))).toMatchObject([
    {agentId: 'maya', outcome: 'answered', waitSeconds: 10, handleSeconds: 80},
  ]);
});

it("keeps the answering agent's figures out of the record of an agent who missed the ring", () => {
  const visit = buildAnsweredVisit({rings: [buildCallRing({agentId: 'tom', result: 'timedOut'})]});

  const records = listKpiRecords(buildCallWithVisits([visit]));

  expect(records.filter(({agentId}) => agentId === 'tom')).toMatchObject([
    {outcome: 'missed', agentName: null, handleSeconds: null, disposition: null},
  ]);
});

it('assigns the combined record of two agents to neither of them', () => {
  const visits = [buildAnsweredVisit(), buildAnsweredVisit({}, {agentId: 'tom'})];

  const records = listKpiRecords(buildCallWithVisits(visits));

  expect(records.find(({handleSeconds}) => handleSeconds === 160)?.agentId).toBeNull();
});
