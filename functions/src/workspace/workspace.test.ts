import {buildCall} from '@dev/builders/calls';
import {createAdminTestContext} from '@dev/testing/createAdminTestContext';
import {createTestContext} from '@dev/testing/createTestContext';
import {TRIAL_PLAN} from '@domain';

import {loadPlan, loadSettings} from '../server';

describe('createWorkspace', () => {
  const nina = {uid: 'nina', email: 'nina@harbor.example', email_verified: true};

  async function createSignUpContext() {
    const context = await createTestContext();
    await context.auth.createUser({uid: 'nina', displayName: 'Nina Patel'});
    const createWorkspace = (requestId: string, caller = nina) =>
      context.runCommand(caller, 'createWorkspace', {
        requestId,
        name: 'Harbor',
        timezone: 'Europe/Berlin',
        defaultCountry: 'DE',
      });
    return {...context, createWorkspace};
  }

  it('makes the caller the admin of a trial', async () => {
    const {firestore, runCommand, createWorkspace} = await createSignUpContext();

    const {workspaceId} = await createWorkspace('first');

    expect(await runCommand(nina, 'listMemberships', {})).toEqual([
      {workspaceId, workspaceName: 'Harbor', role: 'admin'},
    ]);
    expect(await loadPlan({firestore, workspaceId})).toEqual(TRIAL_PLAN);
  });

  it('creates one workspace for a repeated requestId', async () => {
    const {runCommand, createWorkspace} = await createSignUpContext();

    await Promise.all([createWorkspace('first'), createWorkspace('first')]);

    expect(await runCommand(nina, 'listMemberships', {})).toHaveLength(1);
  });

  it('refuses an unverified email', async () => {
    const {createWorkspace} = await createSignUpContext();

    await expect(createWorkspace('first', {...nina, email_verified: false})).rejects.toMatchObject({
      code: 'verifiedEmailRequired',
    });
  });

  it('creates at most three trials from concurrent requests', async () => {
    const {runCommand, createWorkspace} = await createSignUpContext();

    await Promise.allSettled(
      ['a', 'b', 'c', 'd', 'e'].map(requestId => createWorkspace(requestId)),
    );

    expect(await runCommand(nina, 'listMemberships', {})).toHaveLength(3);
  });

  it('counts the trials of a +tag alias with those of its address', async () => {
    const {auth, createWorkspace} = await createSignUpContext();
    await Promise.all(['a', 'b', 'c'].map(requestId => createWorkspace(requestId)));
    await auth.createUser({uid: 'alias'});

    await expect(
      createWorkspace('d', {...nina, uid: 'alias', email: 'nina+2@harbor.example'}),
    ).rejects.toMatchObject({code: 'trialLimitReached'});
  });
});

describe('updateWorkspace', () => {
  it('applies concurrent changes to different fields', async () => {
    const {workspaceContext, runAdminCommand} = await createAdminTestContext();

    await Promise.all([
      runAdminCommand('updateWorkspace', {blockedCountries: ['FR']}),
      runAdminCommand('updateWorkspace', {helpText: 'Call us.'}),
    ]);

    expect(await loadSettings(workspaceContext)).toMatchObject({
      blockedCountries: ['FR'],
      helpText: 'Call us.',
    });
  });

  it('renames the business in the default help text', async () => {
    const {workspaceContext, runAdminCommand} = await createAdminTestContext();

    await runAdminCommand('updateWorkspace', {name: 'Southwind'});

    expect((await loadSettings(workspaceContext)).helpText).toMatch(/^Southwind: /);
  });

  it('refuses a send window that ends before it starts', async () => {
    const {runAdminCommand} = await createAdminTestContext();

    await expect(
      runAdminCommand('updateWorkspace', {sendWindow: {startMinute: 600, endMinute: 540}}),
    ).rejects.toMatchObject({code: 'invalidInput'});
  });
});

it('saves dispositions that are added concurrently', async () => {
  const {workspaceContext, runAdminCommand} = await createAdminTestContext();

  await Promise.all(
    ['Refund', 'Upgrade'].map(label =>
      runAdminCommand('saveDisposition', {
        id: label,
        label,
        isConversion: false,
        isArchived: false,
      }),
    ),
  );

  expect((await loadSettings(workspaceContext)).dispositions).toHaveLength(8);
});

describe('deleteWorkspace', () => {
  it('releases the numbers and deletes every document', async () => {
    const {workspace, firestore, carrier, runAdminCommand} = await createAdminTestContext();
    carrier.addOwnedNumbers([await workspace.addNumber()]);
    await workspace.addContact();

    await runAdminCommand('deleteWorkspace', {});

    expect(carrier.listCommands({name: 'releaseNumber'})).toHaveLength(1);
    expect(await firestore.listCollections()).toEqual([]);
  });

  it('refuses while another member remains', async () => {
    const {workspace, runAdminCommand} = await createAdminTestContext();
    await workspace.addUser({id: 'maya'});

    await expect(runAdminCommand('deleteWorkspace', {})).rejects.toMatchObject({
      code: 'workspaceHasMembers',
    });
  });

  it('refuses while a call is queued', async () => {
    const {workspace, runAdminCommand} = await createAdminTestContext();
    await workspace.setDocument('calls', 'call-1', buildCall({state: 'queued'}));

    await expect(runAdminCommand('deleteWorkspace', {})).rejects.toMatchObject({
      code: 'workspaceHasCalls',
    });
  });
});
