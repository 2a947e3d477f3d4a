import {createDialerTestContext} from '@dev/testing/createDialerTestContext';
import {DEFAULT_DIALER_SETTINGS} from '@domain';

import {loadLeadListContactIds} from './loadLeadListContactIds';
import {getWorkspaceRef} from '../server';

const LIST = {leadListId: 'leads'};

describe('a lead list', () => {
  it('holds each existing selected or tagged contact once', async () => {
    const {workspace, alex, runCommand} = await createDialerTestContext({leadCount: 2});
    await workspace.addContact({id: 'lena'});
    const fields = {name: 'Mixed', tags: ['lead'], contactIds: ['lena', 'lead-1', 'deleted']};

    await runCommand(alex, 'saveLeadList', {leadListId: 'mixed', fields});

    expect(await loadLeadListContactIds(workspace, 'mixed')).toEqual(['lena', 'lead-1', 'lead-0']);
  });

  it('is refused if no contact matches', async () => {
    const {alex, runCommand} = await createDialerTestContext();
    const fields = {name: 'Empty', tags: ['unused'], contactIds: []};

    await expect(
      runCommand(alex, 'saveLeadList', {leadListId: 'empty', fields}),
    ).rejects.toMatchObject({code: 'leadListEmpty'});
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
