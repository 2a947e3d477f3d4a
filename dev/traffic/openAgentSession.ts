import {randomUUID} from 'node:crypto';

import {deleteApp, initializeApp} from 'firebase/app';
import {connectAuthEmulator, getAuth, signInWithCustomToken} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  onSnapshot,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {connectFunctionsEmulator, getFunctions, httpsCallable} from 'firebase/functions';

import {
  getCommandFunctionName,
  getWrapUpId,
  HEARTBEAT_INTERVAL_MS,
  type AgentStatus,
  type Call,
  type CollectionName,
  type CommandInput,
  type CommandName,
  type CommandOutput,
  type CommandRequest,
  type CommandResponse,
  type User,
  type WrapUp,
} from '@domain';

import type {TrafficContext} from './TrafficContext';
import {DEV_FIREBASE_OPTIONS, type DevConfig} from '../devConfig';
import {NORTHWIND_WORKSPACE_ID} from '../seed/testLogins';

const DEVICE = {deviceId: 'simulated-device', deviceName: 'Simulated phone'};

function createFirebaseClient({host, ports, urls}: DevConfig) {
  const app = initializeApp(DEV_FIREBASE_OPTIONS, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, urls.auth, {disableWarnings: true});
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return {app, auth, firestore, functions};
}

/** Signs in through the client SDK and sends heartbeats, so rules and triggers apply as on a phone. */
export async function openAgentSession(context: TrafficContext, userId: string) {
  const {app, auth, firestore, functions} = createFirebaseClient(context.config);
  const workspaceId = NORTHWIND_WORKSPACE_ID;
  const getReference = (name: CollectionName, id: string) =>
    doc(firestore, 'workspaces', workspaceId, name, id);
  const sendHeartbeat = () =>
    setDoc(getReference('heartbeats', userId), {...DEVICE, at: serverTimestamp()});

  await signInWithCustomToken(auth, await context.dependencies.auth.createCustomToken(userId));
  await sendHeartbeat();
  const heartbeatTimer = setInterval(
    () => sendHeartbeat().catch(context.reportError),
    HEARTBEAT_INTERVAL_MS,
  );
  let member: User | undefined;
  const unsubscribe = onSnapshot(
    getReference('users', userId),
    snapshot => (member = snapshot.data() as User | undefined),
    context.reportError,
  );

  return {
    getRingingCallId: () => (member?.activity === 'ringing' ? member.activeCallId : null),

    loadCall: async (callId: string) =>
      (await getDoc(getReference('calls', callId))).data() as Call,

    requestStatus: (requestedStatus: AgentStatus) =>
      updateDoc(getReference('users', userId), {requestedStatus}),

    saveWrapUp: (wrapUp: Pick<WrapUp, 'callId' | 'disposition' | 'note'>) =>
      setDoc(getReference('wrapUps', getWrapUpId(wrapUp.callId, userId)), {
        ...wrapUp,
        agentId: userId,
        callbackAt: null,
        savedAt: serverTimestamp(),
      }),

    async runCommand<Name extends CommandName>(name: Name, input: CommandInput<Name>) {
      const callFunction = httpsCallable<CommandRequest, CommandResponse<CommandOutput<Name>>>(
        functions,
        getCommandFunctionName(name),
      );
      return (await callFunction({name, workspaceId, input})).data.output;
    },

    async close() {
      clearInterval(heartbeatTimer);
      unsubscribe();
      await deleteApp(app);
    },
  };
}

export type AgentSession = Awaited<ReturnType<typeof openAgentSession>>;
