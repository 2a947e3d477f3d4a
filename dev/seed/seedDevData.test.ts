import {groupBy, range, sortBy, uniq, windowed} from 'es-toolkit';

import {
  CALLING_WINDOW,
  getHandlings,
  getLocalDate,
  HOUR_MS,
  isWithinDailyWindow,
  normalizePhone,
  type Call,
} from '@domain';
import {getNumberRouteRef} from '@functions/server';

import {seedDevData} from './seedDevData';
import {resetEmptyWorkspace} from './steps/resetEmptyWorkspace';
import {EMPTY_WORKSPACE_ID} from './testLogins';
import {WorkspaceFixture} from '../builders/WorkspaceFixture';
import {createTestContext, type TestContext} from '../testing/createTestContext';

/** Sunday 00:20 in London, when the planned call volume is lowest. */
const SEED_TIME = Date.parse('2027-01-10T00:20:00Z');

let context: TestContext;
let calls: Call[];

beforeAll(async () => {
  context = await createTestContext({now: SEED_TIME});
  await seedDevData({
    dependencies: context.dependencies,
    carrier: context.telephony.control,
    historyDayCount: 4,
  });
  calls = await context.workspace.listDocuments('calls');
});

describe('call history', () => {
  it('has calls on each day, including the current one', () => {
    const dates = uniq(calls.map(({startedAt}) => getLocalDate(startedAt, 'Europe/London')));

    expect(dates.sort()).toEqual([
      '2027-01-06',
      '2027-01-07',
      '2027-01-08',
      '2027-01-09',
      '2027-01-10',
    ]);
  });

  it('leaves no call unfinished', () => {
    const unfinishedCalls = calls.filter(
      ({endedAt, nextDeadline, recordingState}) =>
        (endedAt ?? Infinity) > SEED_TIME ||
        nextDeadline !== null ||
        recordingState === 'processing',
    );

    expect(unfinishedCalls).toEqual([]);
  });

  it('includes every outcome', () => {
    const outcomes = uniq(calls.flatMap(({visits}) => visits.map(({outcome}) => outcome)));

    expect(outcomes.sort()).toEqual(['abandoned', 'answered', 'callback', 'overflow']);
  });

  it('never assigns an agent two conversations at once', () => {
    const handlings = sortBy(calls.flatMap(getHandlings), ['startedAt']);

    const overlaps = Object.values(groupBy(handlings, ({agentId}) => agentId))
      .flatMap(agentHandlings => windowed(agentHandlings, 2))
      .filter(([previous, next]) => next!.startedAt < previous!.endedAt!);

    expect(overlaps).toEqual([]);
  });

  it('leaves pending callbacks for the featured contacts', async () => {
    const callbacks = await context.workspace.listDocuments('callbacks');

    const contactIds = callbacks
      .filter(({state}) => state === 'pending')
      .map(({contactId}) => contactId);

    expect(contactIds).toEqual(expect.arrayContaining(['ana', 'daniel', 'omar']));
  });

  it('registers voicemail audio at the carrier', async () => {
    const maya = await context.workspace.getDocument('users', 'maya');
    const voicemailId = calls.find(({contactId}) => contactId === 'jonas')!.id;

    const {url} = await context.runCommand(maya!, 'getVoicemailUrl', {voicemailId});

    expect(url).toMatch(/\.wav$/);
  });

  it("stores a contact's latest call as its lastCall", async () => {
    const contact = await context.workspace.getDocument('contacts', 'lena');

    expect(contact?.lastCall).toMatchObject({agentId: 'maya', disposition: 'followUp'});
  });
});

describe('contacts', () => {
  it('gives each of 300 contacts a distinct valid number', async () => {
    const contacts = await context.workspace.listDocuments('contacts');

    const validPhones = contacts.flatMap(({phone}) => normalizePhone(phone) ?? []);

    expect(uniq(validPhones)).toHaveLength(300);
  });

  it('has a contact inside calling hours at every hour', async () => {
    const contacts = await context.workspace.listDocuments('contacts');

    const coveredHours = range(24).filter(hour =>
      contacts.some(({timezone}) =>
        isWithinDailyWindow(CALLING_WINDOW, [timezone!], SEED_TIME + hour * HOUR_MS),
      ),
    );

    expect(coveredHours).toHaveLength(24);
  });
});

describe('empty workspace', () => {
  it('shares one login with Northwind', async () => {
    const memberships = await context.runCommand({uid: 'jordan'}, 'listMemberships', {});

    expect(memberships.map(({workspaceName}) => workspaceName)).toEqual([
      'Harbor Books',
      'Northwind',
    ]);
  });

  it('deletes its numbers and their routes on reset', async () => {
    const fixture = new WorkspaceFixture(context.firestore, EMPTY_WORKSPACE_ID);
    const {e164} = await fixture.addNumber({e164: '+442079460200'});
    context.telephony.control.addOwnedNumbers([e164]);

    await resetEmptyWorkspace(context.server.context);

    expect(await fixture.listDocuments('numbers')).toEqual([]);
    expect((await getNumberRouteRef(context.firestore, e164).get()).exists).toBe(false);
  });
});
