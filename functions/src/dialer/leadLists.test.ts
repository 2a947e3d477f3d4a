import {range} from 'es-toolkit';

import {writeDocuments} from '@dev/seed/writeDocuments';
import {createDialerTestContext} from '@dev/testing/createDialerTestContext';
import {DEFAULT_DIALER_SETTINGS, MAX_LEAD_LIST_SIZE, type Contact} from '@domain';

import {getWorkspaceRef} from '../server';

const LIST = {leadListId: 'leads'};

describe('a lead list', () => {
  it('holds each existing selected or tagged contact once', async () => {
    const {workspace, alex, runCommand} = await createDialerTestContext({leadCount: 2});
    await workspace.addContact({id: 'lena'});
    const fields = {name: 'Mixed', tags: ['lead'], contactIds: ['lena', 'lead-1', 'deleted']};

    await runCommand(alex, 'saveLeadList', {leadListId: 'mixed', fields});

    const leadList = await workspace.getDocument('leadLists', 'mixed');
    expect(leadList?.contactIds).toEqual(['lena', 'lead-1', 'lead-0']);
  });

  it('is refused if no contact matches', async () => {
    const {alex, runCommand} = await createDialerTestContext();
    const fields = {name: 'Empty', tags: ['unused'], contactIds: []};

    await expect(
      runCommand(alex, 'saveLeadList', {leadListId: 'empty', fields}),
    ).rejects.toMatchObject({code: 'leadListEmpty'});
  });

  it('is refused if its tags match more than 10,000 contacts', async () => {
    const {workspace, alex, runCommand} = await createDialerTestContext({leadCount: 1});
    const contacts = range(MAX_LEAD_LIST_SIZE).map(
      index => ({id: `extra-${index}`, tags: ['lead']}) as Contact,
    );
    await writeDocuments(workspace, 'contacts', contacts);
    const fields = {name: 'Everyone', tags: ['lead'], contactIds: []};

    await expect(
      runCommand(alex, 'saveLeadList', {leadListId: 'everyone', fields}),
    ).rejects.toMatchObject({code: 'leadListTooLarge', params: {limit: 10_000}});
  });

  it('renames its unfinished session', async () => {
    const {alex, runCommand, getSession} = await createDialerTestContext({leadCount: 1});
    const fields = {name: 'Spring leads', tags: [], contactIds: ['lead-0']};

    await runCommand(alex, 'saveLeadList', {...LIST, fields});

    expect((await getSession()).name).toBe('Spring leads');
  });

  it('keeps its contacts while a session is unfinished', async () => {
    const {alex, runCommand} = await createDialerTestContext();
    const fields = {name: 'January leads', tags: [], contactIds: ['lead-0']};

    await expect(runCommand(alex, 'saveLeadList', {...LIST, fields})).rejects.toMatchObject({
      code: 'leadListInSession',
    });
  });

  it('cannot be deleted while a scheduled campaign targets it', async () => {
    const {workspace, alex, sessionId, runCommand} = await createDialerTestContext();
    await runCommand(alex, 'finishDialerSession', {sessionId});
    await getWorkspaceRef(workspace)
      .collection('campaigns')
      .add({name: 'Renewal', state: 'scheduled', finishedAt: null, audienceFilter: LIST});

    await expect(runCommand(alex, 'deleteLeadList', LIST)).rejects.toMatchObject({
      code: 'leadListInCampaign',
      params: {name: 'Renewal'},
    });
  });
});

describe('a dialer session', () => {
  it('is created once when two admins start the same list', async () => {
    const {alex, runCommand, listLeads} = await createDialerTestContext({leadCount: 1});
    await runCommand(alex, 'finishDialerSession', {sessionId: 'january'});
    const input = {...LIST, settings: DEFAULT_DIALER_SETTINGS};

    const results = await Promise.allSettled(
      ['first', 'second'].map(sessionId =>
        runCommand(alex, 'createDialerSession', {...input, sessionId}),
      ),
    );

    expect(results.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await listLeads()).toHaveLength(2);
  });

  it('waits once only the reserved tenth of the daily calls is left', async () => {
    const limits = {seatCount: 5, numberCount: 1, dailyCallCount: 100, dailyMessageCount: 0};
    const {workspace, maya, startDialing, getStatus} = await createDialerTestContext({
      plan: {limits},
    });
    await workspace.setDocument('dailyUsage', '2027-01-12', {callCount: 90});

    await startDialing(maya);

    expect((await getStatus()).wait).toMatchObject({reason: 'dailyLimit'});
  });

  it('cannot be deleted before it has finished', async () => {
    const {alex, sessionId, runCommand} = await createDialerTestContext();

    await expect(runCommand(alex, 'deleteDialerSession', {sessionId})).rejects.toMatchObject({
      code: 'dialerSessionActive',
    });
  });

  it('is deleted with its leads', async () => {
    const {alex, maya, sessionId, runCommand, startDialing, listLeads} =
      await createDialerTestContext();
    await startDialing(maya);
    await runCommand(alex, 'finishDialerSession', {sessionId});

    await runCommand(alex, 'deleteDialerSession', {sessionId});

    expect(await listLeads()).toEqual([]);
  });
});
