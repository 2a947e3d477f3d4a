import {readFileSync} from 'node:fs';
import path from 'node:path';

import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setLogLevel, writeBatch, type DocumentData} from 'firebase/firestore';

import {buildUser} from '@dev/builders/workspace';

export const WORKSPACE_PATH = 'workspaces/northwind';

/** Each caller's uid is its key. "removed" and "demoted" hold claims that are out of date. */
const CALLER_CLAIMS = {
  signedOut: null,
  withoutClaims: {},
  otherWorkspace: {workspaceId: 'contoso', role: 'admin'},
  removed: {workspaceId: 'northwind', role: 'admin'},
  demoted: {workspaceId: 'northwind', role: 'admin'},
  agent: {workspaceId: 'northwind', role: 'agent'},
  supervisor: {workspaceId: 'northwind', role: 'supervisor'},
  admin: {workspaceId: 'northwind', role: 'admin'},
};
export type Caller = keyof typeof CALLER_CLAIMS;

export const MEMBERS: Caller[] = ['demoted', 'agent', 'supervisor', 'admin'];

const MEMBER_DOCUMENTS = {
  [`${WORKSPACE_PATH}/users/demoted`]: buildUser({id: 'demoted', role: 'agent'}),
  [`${WORKSPACE_PATH}/users/agent`]: buildUser({id: 'agent', role: 'agent'}),
  [`${WORKSPACE_PATH}/users/supervisor`]: buildUser({id: 'supervisor', role: 'supervisor'}),
  [`${WORKSPACE_PATH}/users/admin`]: buildUser({id: 'admin', role: 'admin'}),
  'workspaces/contoso/users/otherWorkspace': buildUser({id: 'otherWorkspace', role: 'admin'}),
};

type Client = ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;
export type RulesRequest = (client: Client, caller: Caller) => Promise<unknown>;

/** Registers the Jest hooks that load the rules into projectId and reset its data for each test. */
export function setUpRulesEnvironment(projectId: string) {
  let environment: RulesTestEnvironment;
  const clients = new Map<Caller, Client>();

  function writeDocuments(documentsByPath: Record<string, DocumentData>): Promise<void> {
    return environment.withSecurityRulesDisabled(async context => {
      const client = context.firestore();
      const batch = writeBatch(client);
      Object.entries(documentsByPath).forEach(([documentPath, data]) =>
        batch.set(doc(client, documentPath), data),
      );
      await batch.commit();
    });
  }

  async function isAllowed(caller: Caller, sendRequest: RulesRequest): Promise<boolean> {
    try {
      await sendRequest(clients.get(caller)!, caller);
      return true;
    } catch (error) {
      if ((error as {code?: string}).code === 'permission-denied') {
        return false;
      }
      throw error;
    }
  }

  /** Sends the request as every caller, so one assertion covers the allowed and the denied cases. */
  async function listAllowedCallers(sendRequest: RulesRequest): Promise<Caller[]> {
    const allowedCallers: Caller[] = [];
    for (const caller of clients.keys()) {
      if (await isAllowed(caller, sendRequest)) {
        allowedCallers.push(caller);
      }
    }
    return allowedCallers;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(path.join(__dirname, '../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({projectId, firestore: {rules}});
    for (const [caller, claims] of Object.entries(CALLER_CLAIMS)) {
      const context = claims
        ? environment.authenticatedContext(caller, claims)
        : environment.unauthenticatedContext();
      clients.set(caller as Caller, context.firestore());
    }
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await writeDocuments(MEMBER_DOCUMENTS);
  });

  afterAll(() => environment.cleanup());

  return {writeDocuments, isAllowed, listAllowedCallers};
}
