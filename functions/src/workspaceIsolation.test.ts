import {difference, flattenObject, intersection, isString, pick} from 'es-toolkit';

import {createWorkspaceFixture} from '@dev/builders/WorkspaceFixture';
import {forkOpenIdProvider} from '@dev/testing/accounts/openIdProvider';
import {createRequestContext, validRequests, type RequestContext} from '@dev/testing/commands';
import {CommandError, commandTable, getCommandDefinition, type CommandName} from '@domain';

import {getWorkspaceRef, type WorkspaceScope} from './server';

const CARRIER_ID_FIELDS = ['legId', 'conferenceId', 'recordingId', 'commandId', 'clientReference'];

const commandNames = Object.keys(commandTable) as CommandName[];
const signedInCommandNames = commandNames.filter(
  name => getCommandDefinition(name).access !== 'public',
);

let provider: Awaited<ReturnType<typeof forkOpenIdProvider>>;
let context: RequestContext;

beforeAll(async () => {
  provider = await forkOpenIdProvider();
});

afterAll(() => provider.stopProcess());

beforeEach(async () => {
  context = await createRequestContext(provider.issuer);
});

/** The workspace has every paid feature, a number and an available admin. */
async function createOtherWorkspace() {
  const workspace = await createWorkspaceFixture(context.firestore, {
    workspace: {id: 'harbor', name: 'Harbor'},
  });
  const account = await context.addAccount();
  const {workspaceId, role} = await workspace.addUser({
    id: account.uid,
    name: 'Nina Berg',
    role: 'admin',
    requestedStatus: 'available',
  });
  const number = await workspace.addNumber({e164: '+442079460199'});
  return {workspace, number, admin: {...account, workspaceId, role}};
}

/** Returns the workspace's documents, its number routes and all passkeys, with their update times. */
async function loadStoredState(scope: WorkspaceScope) {
  const workspaceRef = getWorkspaceRef(scope);
  const queries = [
    ...(await workspaceRef.listCollections()),
    scope.firestore.collection('numberRoutes').where('workspaceId', '==', scope.workspaceId),
    scope.firestore.collection('passkeys'),
  ];
  const results = await Promise.all(queries.map(query => query.get()));
  return [await workspaceRef.get(), ...results.flatMap(({docs}) => docs)].map(snapshot => ({
    path: snapshot.ref.path,
    updateTime: snapshot.updateTime,
    data: snapshot.data(),
  }));
}

function listStrings(value: unknown): string[] {
  return Object.values(flattenObject({value})).filter(isString);
}

function listCarrierIds(): string[] {
  return listStrings(
    context.carrier.listCommands().map(({params}) => pick(params, CARRIER_ID_FIELDS)),
  );
}

function getRefusalParams(error: unknown) {
  if (error instanceof CommandError) {
    return error.params;
  }
  throw error;
}

it.each(signedInCommandNames)(
  "%s returns and changes nothing of the workspace whose ids another workspace's admin sends",
  async name => {
    const {input} = await validRequests[name](context);
    const other = await createOtherWorkspace();
    const state = await loadStoredState(context.workspace);
    const carrierIds = listCarrierIds();
    const knownStrings = listStrings([input, await loadStoredState(other.workspace)]);
    const privateStrings = difference(listStrings(state), knownStrings);

    const response = await context.runCommand(other.admin, name, input).catch(getRefusalParams);

    expect(intersection(listStrings(response), privateStrings)).toEqual([]);
    expect(await loadStoredState(context.workspace)).toEqual(state);
    const newCarrierIds = listCarrierIds().slice(carrierIds.length);
    expect(intersection(newCarrierIds, [...carrierIds, ...listStrings(state)])).toEqual([]);
  },
);

it('sends both messages when two workspaces choose the same messageId', async () => {
  const {caller, input} = await validRequests.sendMessage(context);
  const other = await createOtherWorkspace();

  await context.runCommand(other.admin, 'sendMessage', input);
  await context.runCommand(caller, 'sendMessage', input);

  expect(context.carrier.listMessages({direction: 'outbound'})).toHaveLength(2);
});

it("stores a call and a message to another workspace's number only there", async () => {
  const {workspace, number} = await createOtherWorkspace();
  const state = await loadStoredState(context.workspace);

  context.carrier.sendMessage({from: context.createPhone(), to: number.e164, body: 'Hello'});
  await context.driver.receiveCall({to: number.e164});

  expect(await workspace.listDocuments('calls')).toHaveLength(1);
  expect(await workspace.listDocuments('messages')).toHaveLength(1);
  expect(await loadStoredState(context.workspace)).toEqual(state);
});
