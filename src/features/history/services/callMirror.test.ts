import {range} from 'es-toolkit';

import {eraseCache, type Cache} from '@core/cache';
import type {Session} from '@core/session';
import {buildRecordedCall} from '@dev/builders/supervision';
import {createFakeServices} from '@dev/testing/app/fakes';
import type {Call} from '@domain';

import type {CallCriteria} from './callCriteria';
import {loadMirroredCalls, MAX_MIRRORED_CALL_COUNT, storeCalls} from './callMirror';
import {getCallCriteria, NO_FILTER} from './historyFilter';

const SESSION: Session = {userId: 'sofia', workspaceId: 'northwind', role: 'supervisor'};

let cache: Cache;

beforeEach(() => {
  cache = createFakeServices().cache;
});

async function listCallIds(criteria: CallCriteria = {}, session = SESSION): Promise<string[]> {
  const {calls} = await loadMirroredCalls(cache, session, criteria, 2000);
  return calls.map(({id}) => id);
}

it('returns the latest version of a call, whole', async () => {
  const call = buildRecordedCall({note: 'Zoë’s "order"; DROP TABLE'});
  await storeCalls(cache, SESSION, [buildRecordedCall()]);

  await storeCalls(cache, SESSION, [call]);

  expect((await loadMirroredCalls(cache, SESSION, {}, 10)).calls).toEqual([call]);
});

it.each<[CallCriteria, Partial<Call>]>([
  [{direction: 'inbound'}, {direction: 'outbound'}],
  [{agentId: 'maya'}, {participantIds: ['mayanna']}],
  [{disposition: 'resolved'}, {disposition: null}],
  [{isFlagged: true}, {flagged: false}],
  [{hasRecording: true}, {hasRecording: false}],
  [{minStartedAt: 1000}, {startedAt: 999}],
  [{maxStartedAt: 1000}, {startedAt: 1001}],
  [{isFlagged: true, direction: 'inbound'}, {direction: 'outbound'}],
])('excludes by %j a call with %j', async (criteria, difference) => {
  const call = buildRecordedCall({id: 'match', flagged: true, startedAt: 1000});
  await storeCalls(cache, SESSION, [call, {...call, id: 'other', ...difference}]);

  expect(await listCallIds(criteria)).toEqual(['match']);
});

it.each<Partial<Session>>([{userId: 'alex'}, {workspaceId: 'harbor'}, {role: 'agent'}])(
  'hides the calls from a session with %j',
  async difference => {
    await storeCalls(cache, SESSION, [buildRecordedCall()]);

    expect(await listCallIds({}, {...SESSION, ...difference})).toEqual([]);
  },
);

it('is empty after the cache is erased', async () => {
  await storeCalls(cache, SESSION, [buildRecordedCall()]);

  await eraseCache(cache);

  expect(await listCallIds()).toEqual([]);
});

it("keeps other workspaces' calls when one workspace is erased", async () => {
  const otherSession = {...SESSION, workspaceId: 'contoso'};
  await storeCalls(cache, SESSION, [buildRecordedCall()]);
  await storeCalls(cache, otherSession, [buildRecordedCall()]);

  await eraseCache(cache, 'northwind');

  expect(await listCallIds()).toEqual([]);
  expect(await listCallIds({}, otherSession)).toHaveLength(1);
});

it('keeps the newest 1,000 calls', async () => {
  const call = buildRecordedCall();
  const startTimes = range(MAX_MIRRORED_CALL_COUNT + 1);

  await storeCalls(
    cache,
    SESSION,
    startTimes.map(startedAt => ({...call, id: `call-${startedAt}`, startedAt})),
  );

  const ids = await listCallIds();
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([1000, 'call-1000', 'call-1']);
});

it('resolves a period in the workspace time zone', () => {
  const now = Date.parse('2027-01-12T03:00:00Z');

  expect(getCallCriteria({...NO_FILTER, period: 'today'}, 'America/New_York', now)).toMatchObject({
    minStartedAt: Date.parse('2027-01-11T05:00:00Z'),
    maxStartedAt: Date.parse('2027-01-12T04:59:59.999Z'),
  });
});
