import {randomUUID} from 'node:crypto';

import {deleteApp} from 'firebase/app';
import {connectAuthEmulator, inMemoryPersistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';

import {getDocumentPath, SERVER_TIMESTAMP} from '@core/backend';
import {createFirebaseBackend, createFirebaseClients} from '@core/firebase';
import {
  getWrapUpId,
  HEARTBEAT_INTERVAL_MS,
  type AgentStatus,
  type Call,
  type CollectionName,
  type CommandInput,
  type CommandName,
  type CommandOutput,
  type User,
  type WrapUp,
} from '@domain';

import type {TrafficContext} from './TrafficContext';
import {DEV_FIREBASE_OPTIONS, type DevConfig} from '../devConfig';
import {NORTHWIND_WORKSPACE_ID} from '../seed/testLogins';

const DEVICE = {deviceId: 'simulated-device', deviceName: 'Simulated phone'};

/** Each agent has a Firebase app of its own, since an app holds one signed-in user. */
function createAgentClients({host, ports, urls}: DevConfig) {
  const clients = createFirebaseClients({
    options: DEV_FIREBASE_OPTIONS,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  connectAuthEmulator(clients.auth, urls.auth, {disableWarnings: true});
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}

/** Signs in through the app's Backend and sends heartbeats, so rules and triggers apply. */
export async function openAgentSession(context: TrafficContext, userId: string) {
  const clients = createAgentClients(context.config);
  const {auth, database, sendCommand} = createFirebaseBackend(clients);
  const workspaceId = NORTHWIND_WORKSPACE_ID;
  const getPath = (name: CollectionName, id: string) => getDocumentPath(workspaceId, name, id);
  const sendHeartbeat = () =>
    database.setDocument(getPath('heartbeats', userId), {...DEVICE, at: SERVER_TIMESTAMP});

  await auth.signInWithCustomToken(await context.dependencies.auth.createCustomToken(userId));
  await sendHeartbeat();
  const heartbeatTimer = setInterval(
    () => sendHeartbeat().catch(context.reportError),
    HEARTBEAT_INTERVAL_MS,
  );
  let member: User | null = null;
  const unsubscribe = database.subscribeToDocument(getPath('users', userId), {
    onSnapshot: ({data}) => (member = data as User | null),
    onError: context.reportError,
  });

  return {
    getRingingCallId: () => (member?.activity === 'ringing' ? member.activeCallId : null),

    loadCall: async (callId: string) =>
      (await database.getDocument(getPath('calls', callId))) as Call | null,

    requestStatus: (requestedStatus: AgentStatus) =>
      database.updateDocument(getPath('users', userId), {requestedStatus}),

    saveWrapUp: (wrapUp: Pick<WrapUp, 'callId' | 'disposition' | 'note'>) =>
      database.setDocument(getPath('wrapUps', getWrapUpId(wrapUp.callId, userId)), {
        ...wrapUp,
        agentId: userId,
        callbackAt: null,
        savedAt: SERVER_TIMESTAMP,
      }),

    runCommand: async <Name extends CommandName>(name: Name, input: CommandInput<Name>) =>
      (await sendCommand({name, workspaceId, input})).output as CommandOutput<Name>,

    async close() {
      clearInterval(heartbeatTimer);
      unsubscribe();
      await deleteApp(clients.app);
    },
  };
}

export type AgentSession = Awaited<ReturnType<typeof openAgentSession>>;
