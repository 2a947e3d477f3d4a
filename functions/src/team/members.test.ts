import {buildUser} from '@dev/builders/workspace';
import {createWorkspaceFixture} from '@dev/builders/WorkspaceFixture';
import {createQueueTestContext} from '@dev/testing/calls';

import {leaveAllWorkspaces} from './leaveAllWorkspaces';

async function createTeamContext() {
  const context = await createQueueTestContext();
  const alex = await context.workspace.addUser({id: 'alex', role: 'admin'});
  const createContoso = () =>
    createWorkspaceFixture(context.firestore, {workspace: {id: 'contoso', name: 'Contoso'}});
  return {...context, alex, createContoso};
}

describe('setMemberRole', () => {
  it('denies admin commands to a demoted admin whose claims are unchanged', async () => {
    const {workspace, runCommand, alex} = await createTeamContext();
    const nina = await workspace.addUser({id: 'nina', role: 'admin'});

    await runCommand(alex, 'setMemberRole', {userId: 'nina', role: 'supervisor'});

    await expect(
      runCommand(nina, 'setMemberRole', {userId: 'nina', role: 'admin'}),
    ).rejects.toMatchObject({code: 'permissionDenied'});
  });

  it('ends the monitoring leg of a demoted supervisor', async () => {
    const {driver, carrier, runCommand, alex, maya} = await createTeamContext();
    const sofia = await driver.addAgent({id: 'sofia', role: 'supervisor'});
    const callId = await driver.receiveCall();
    await driver.answerCall(maya, callId);
    const legId = await driver.connectAudio(
      await runCommand(sofia, 'startMonitoring', {callId, mode: 'listen'}),
    );

    await runCommand(alex, 'setMemberRole', {userId: 'sofia', role: 'agent'});

    expect(carrier.getLeg(legId).state).toBe('ended');
    expect((await driver.getCall(callId)).state).toBe('active');
  });

  it('refuses to demote the last admin', async () => {
    const {runCommand, alex} = await createTeamContext();

    await expect(
      runCommand(alex, 'setMemberRole', {userId: 'alex', role: 'agent'}),
    ).rejects.toMatchObject({code: 'lastAdmin', params: {workspaceName: 'Northwind'}});
  });

  it('keeps one admin if one is demoted while the other leaves', async () => {
    const {workspace, runCommand, alex} = await createTeamContext();
    const nina = await workspace.addUser({id: 'nina', role: 'admin'});

    await Promise.allSettled([
      runCommand(alex, 'setMemberRole', {userId: 'alex', role: 'agent'}),
      runCommand(nina, 'leaveWorkspace', {}),
    ]);

    const users = await workspace.listDocuments('users');
    expect(users.filter(({role}) => role === 'admin')).toHaveLength(1);
  });

  it('does not find a member of another workspace', async () => {
    const {runCommand, alex, createContoso} = await createTeamContext();
    await (await createContoso()).addUser({id: 'omar'});

    await expect(
      runCommand(alex, 'setMemberRole', {userId: 'omar', role: 'admin'}),
    ).rejects.toMatchObject({code: 'notFound'});
  });
});

describe('removeMember', () => {
  it('denies commands to a removed member whose claims are unchanged', async () => {
    const {workspace, runCommand, alex} = await createTeamContext();
    const nina = await workspace.addUser({id: 'nina', role: 'admin'});

    await runCommand(alex, 'removeMember', {userId: 'nina'});

    await expect(runCommand(nina, 'removeMember', {userId: 'maya'})).rejects.toMatchObject({
      code: 'permissionDenied',
    });
    await expect(
      runCommand(nina, 'selectWorkspace', {workspaceId: 'northwind'}),
    ).rejects.toMatchObject({code: 'permissionDenied'});
  });

  it('keeps the calls of the member and removes them from their queues', async () => {
    const {workspace, driver, runCommand, alex, maya} = await createTeamContext();
    await driver.completeCall(maya, {talkSeconds: 5});

    await runCommand(alex, 'removeMember', {userId: 'maya'});

    expect(await workspace.listDocuments('calls')).toMatchObject([{agentId: 'maya'}]);
    expect(await workspace.listDocuments('queues')).toMatchObject([{memberIds: []}]);
  });

  it('returns the caller of a removed agent to the queue', async () => {
    const {driver, carrier, runCommand, alex, maya} = await createTeamContext();
    const callId = await driver.receiveCall();
    const agentLegId = await driver.answerCall(maya, callId);

    await runCommand(alex, 'removeMember', {userId: 'maya'});

    expect(carrier.getLeg(agentLegId).state).toBe('ended');
    expect((await driver.getCall(callId)).state).toBe('queued');
  });

  it('refuses a member whom a number targets', async () => {
    const {workspace, runCommand, alex} = await createTeamContext();
    await workspace.addNumber({
      id: 'direct',
      e164: '+442079460199',
      assignedTo: {type: 'user', id: 'maya'},
    });

    await expect(runCommand(alex, 'removeMember', {userId: 'maya'})).rejects.toMatchObject({
      code: 'targetInUse',
    });
  });

  it('succeeds when repeated', async () => {
    const {runCommand, alex} = await createTeamContext();
    await runCommand(alex, 'removeMember', {userId: 'maya'});

    await expect(runCommand(alex, 'removeMember', {userId: 'maya'})).resolves.toBeUndefined();
  });
});

describe('leaveWorkspace', () => {
  it('refuses the last admin', async () => {
    const {runCommand, alex} = await createTeamContext();

    await expect(runCommand(alex, 'leaveWorkspace', {})).rejects.toMatchObject({code: 'lastAdmin'});
  });

  it('refuses during a call', async () => {
    const {driver, runCommand, maya} = await createTeamContext();
    await driver.answerCall(maya, await driver.receiveCall());

    await expect(runCommand(maya, 'leaveWorkspace', {})).rejects.toMatchObject({
      code: 'leaveDuringCall',
    });
  });
});

describe('leaveAllWorkspaces', () => {
  it('leaves a shared workspace and deletes one without other members', async () => {
    const {workspace, server, createContoso} = await createTeamContext();
    const contoso = await createContoso();
    await contoso.addUser({id: 'maya', role: 'admin'});

    await leaveAllWorkspaces(server.context, 'maya');

    expect(await workspace.listDocuments('users')).toEqual([
      buildUser({id: 'alex', role: 'admin'}),
    ]);
    expect(await contoso.getDocument('settings', 'current')).toBeUndefined();
  });

  it('changes no workspace if one refuses', async () => {
    const {server, createContoso} = await createTeamContext();
    const contoso = await createContoso();
    await contoso.addUser({id: 'alex', role: 'admin'});

    await expect(leaveAllWorkspaces(server.context, 'alex')).rejects.toMatchObject({
      code: 'lastAdmin',
    });

    expect(await contoso.listDocuments('users')).toHaveLength(1);
  });
});
