import {createWorkspaceFixture} from '@dev/builders/WorkspaceFixture';
import {createTestContext, type TestCaller, type TestContext} from '@dev/testing/createTestContext';
import {
  commandTable,
  getCommandDefinition,
  hasRole,
  ROLES,
  type CommandName,
  type Role,
} from '@domain';

import {serverFeatures} from './features';

const commands = (Object.keys(commandTable) as CommandName[]).map(name => ({
  name,
  ...getCommandDefinition(name),
}));
const workspaceCommands = commands.filter(({access}) => ROLES.includes(access as Role));
const timerNames = serverFeatures.flatMap(({timerHandlers = {}}) => Object.keys(timerHandlers));

let context: TestContext;

function buildClaims(uid: string, role: Role, workspaceId = 'northwind') {
  return {uid, role, workspaceId};
}

/** No schema accepts this input, so a command that passes its access checks fails with invalidInput. */
function getErrorCode(caller: TestCaller, name: CommandName): Promise<unknown> {
  return context.runCommand(caller, name, 'malformed' as never).catch(error => error.code);
}

beforeAll(async () => {
  context = await createTestContext();
  await Promise.all(ROLES.map(role => context.workspace.addUser({id: role, role})));
  const unpaidWorkspace = await createWorkspaceFixture(context.firestore, {
    workspace: {id: 'unpaid'},
    plan: {features: []},
  });
  await unpaidWorkspace.addUser({id: 'unpaidAdmin', role: 'admin'});
});

describe('executeCommand', () => {
  it.each(commands)('has exactly one handler for $name', ({name}) => {
    expect(serverFeatures.filter(({commandHandlers}) => commandHandlers?.[name])).toHaveLength(1);
  });

  it.each(commands)('refuses malformed input to $name', async ({name}) => {
    expect(await getErrorCode(buildClaims('admin', 'admin'), name)).toBe('invalidInput');
  });

  it.each(commands.filter(({access}) => access !== 'public'))(
    'refuses $name while signed out',
    async ({name}) => {
      expect(await getErrorCode(null, name)).toBe('unauthenticated');
    },
  );

  it.each(workspaceCommands)('refuses $name from a removed member', async ({name}) => {
    expect(await getErrorCode(buildClaims('removed', 'admin'), name)).toBe('permissionDenied');
  });

  it.each(
    workspaceCommands.flatMap(({name, access}) =>
      ROLES.filter(role => !hasRole(role, access as Role)).map(role => ({name, role})),
    ),
  )('refuses $name from the role $role, even with admin claims', async ({name, role}) => {
    expect(await getErrorCode(buildClaims(role, role), name)).toBe('permissionDenied');
    expect(await getErrorCode(buildClaims(role, 'admin'), name)).toBe('permissionDenied');
  });

  it.each(workspaceCommands)(
    "refuses $name from another workspace's admin",
    async ({name, workload = 'live'}) => {
      const idToken = buildClaims('unpaidAdmin', 'admin', 'unpaid') as never;

      const response = context.server.executeCommand(
        {name, workspaceId: 'northwind', input: {}},
        {idToken, clientIp: null, workload},
      );

      await expect(response).rejects.toMatchObject({code: 'permissionDenied'});
    },
  );

  it('refuses every paid command on a plan without features', async () => {
    const paidCommands = commands.filter(({paidFeature}) => paidFeature);
    const caller = buildClaims('unpaidAdmin', 'admin', 'unpaid');

    const errorCodes = await Promise.all(paidCommands.map(({name}) => getErrorCode(caller, name)));

    expect(errorCodes).toEqual(paidCommands.map(() => 'featureNotInPlan'));
  });

  it.each([
    ['an unknown name', {name: 'constructor', input: {}}, 'live'],
    [
      'a workspaceId that is a path',
      {name: 'listMemberships', workspaceId: 'a/users/b', input: {}},
      'live',
    ],
    ['a live command on the bulk function', {name: 'listMemberships', input: {}}, 'bulk'],
  ] as const)('refuses %s', async (_title, request, workload) => {
    const response = context.server.executeCommand(request, {
      idToken: null,
      clientIp: null,
      workload,
    });

    await expect(response).rejects.toMatchObject({code: 'invalidInput'});
  });
});

describe('runTimer', () => {
  it('schedules a timer again when it arrives before runAt', async () => {
    const timer = {
      name: 'timer',
      workspaceId: 'northwind',
      documentId: 'call',
      runAt: context.clock.now() + 1,
      workload: 'live',
    } as const;

    await context.server.runTimer(timer);

    expect(context.pendingTimers).toEqual([timer]);
  });

  it.each(timerNames)('ends %s without a write if its workspace was deleted', async name => {
    await context.server.runTimer({
      name,
      workspaceId: 'deleted',
      documentId: 'document',
      runAt: 0,
      workload: 'live',
    });

    expect(await context.firestore.doc('workspaces/deleted').listCollections()).toEqual([]);
  });

  it('has a unique name for each timer handler', () => {
    expect([...new Set(timerNames)]).toEqual(timerNames);
  });
});
