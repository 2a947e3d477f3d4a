import {createWorkspaceFixture} from '@dev/builders/WorkspaceFixture';
import {createTestContext} from '@dev/testing/createTestContext';
import type {User} from '@domain';

async function createMemberOfTwoWorkspaces(overrides: Partial<User> = {}) {
  const context = await createTestContext();
  const contoso = await createWorkspaceFixture(context.firestore, {
    workspace: {id: 'contoso', name: 'Contoso'},
  });
  const maya = await context.workspace.addUser(overrides);
  await contoso.addUser({role: 'admin'});
  await context.auth.createUser({uid: maya.id});
  await context.runCommand(maya, 'selectWorkspace', {workspaceId: 'northwind'});
  return {...context, maya};
}

it('lists each workspace with the role held in it', async () => {
  const {runCommand, maya} = await createMemberOfTwoWorkspaces();

  expect(await runCommand(maya, 'listMemberships', {})).toEqual([
    {workspaceId: 'contoso', workspaceName: 'Contoso', role: 'admin'},
    {workspaceId: 'northwind', workspaceName: 'Northwind', role: 'agent'},
  ]);
});

it('sets the claims from the member document', async () => {
  const {runCommand, auth, maya} = await createMemberOfTwoWorkspaces();

  await runCommand(maya, 'selectWorkspace', {workspaceId: 'contoso'});

  expect((await auth.getUser('maya')).customClaims).toEqual({
    workspaceId: 'contoso',
    role: 'admin',
  });
});

it('sets the user offline in the previous workspace', async () => {
  const {runCommand, workspace, maya} = await createMemberOfTwoWorkspaces({
    status: 'available',
    idleSince: 1,
  });

  await runCommand(maya, 'selectWorkspace', {workspaceId: 'contoso'});

  expect(await workspace.getDocument('users', 'maya')).toMatchObject({
    status: 'offline',
    idleSince: null,
  });
});

it('refuses a switch during a call', async () => {
  const {runCommand, maya} = await createMemberOfTwoWorkspaces({activeCallId: 'call'});

  await expect(runCommand(maya, 'selectWorkspace', {workspaceId: 'contoso'})).rejects.toMatchObject(
    {code: 'workspaceSwitchDuringCall'},
  );
});

it('allows selecting the current workspace during a call', async () => {
  const {runCommand, maya} = await createMemberOfTwoWorkspaces({activeCallId: 'call'});

  expect(await runCommand(maya, 'selectWorkspace', {workspaceId: 'northwind'})).toEqual({
    workspaceId: 'northwind',
    role: 'agent',
  });
});

it('refuses a workspace that the user is not a member of', async () => {
  const {runCommand} = await createTestContext();

  await expect(
    runCommand({uid: 'nonMember'}, 'selectWorkspace', {workspaceId: 'northwind'}),
  ).rejects.toMatchObject({code: 'permissionDenied'});
});
