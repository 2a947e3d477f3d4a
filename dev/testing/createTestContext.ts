import {randomUUID} from 'node:crypto';

import {remove} from 'es-toolkit';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth, type DecodedIdToken} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import {
  getCommandDefinition,
  type CommandInput,
  type CommandName,
  type CommandOutput,
  type EpochMs,
  type User,
} from '@domain';
import {createServer} from '@functions/createServer';
import type {ServerDependencies, Timer, WorkspaceContext} from '@functions/server';

import {ManualClock} from './ManualClock';
import {FakeBilling} from '../billing/FakeBilling';
import {TEST_TIME} from '../builders/workspace';
import {createWorkspaceFixture, type WorkspaceFixtureOptions} from '../builders/WorkspaceFixture';
import {FakeTelephony} from '../carrier/FakeTelephony';
import {FakeCrm} from '../crm/FakeCrm';
import {FakeMailer} from '../mail/FakeMailer';

export interface TestContextOptions extends WorkspaceFixtureOptions {
  now?: EpochMs;
  dependencies?: Partial<ServerDependencies>;
}

/** A member, the claims of an ID token, or null for a signed-out request. */
export type TestCaller = User | (Partial<DecodedIdToken> & {uid: string}) | null;

function buildIdToken(caller: TestCaller): DecodedIdToken | null {
  if (caller === null || 'uid' in caller) {
    return caller as DecodedIdToken | null;
  }
  const {id, email, workspaceId, role} = caller;
  const claims: Partial<DecodedIdToken> = {uid: id, email, email_verified: true, workspaceId, role};
  return claims as DecodedIdToken;
}

/**
 * Runs the server in process on its own emulator project, with one workspace, the fake carrier and
 * a manual clock. Webhooks and timers run only inside flushPendingEvents and advanceClock.
 */
export async function createTestContext(options: TestContextOptions = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST or FIREBASE_AUTH_EMULATOR_HOST is unset: use npm run test:server',
    );
  }
  const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
  const app = initializeApp({projectId, serviceAccountId: `test@${projectId}.example`}, projectId);
  const firestore = getFirestore(app);
  const auth = getAuth(app);
  const clock = new ManualClock(options.now ?? TEST_TIME);
  const telephony = new FakeTelephony({clock});
  const mailer = new FakeMailer(firestore);
  const pendingTimers: Timer[] = [];
  const logEntries: {message: string; details: unknown}[] = [];
  const recordLogEntry = (message: string, details: unknown) => logEntries.push({message, details});

  const dependencies: ServerDependencies = {
    firestore,
    auth,
    clock,
    telephony,
    mailer,
    getSignInConfig: () => ({ssoProviders: []}),
    billing: new FakeBilling(firestore),
    crmTransport: new FakeCrm(),
    timerScheduler: {
      async scheduleTimer(timer) {
        pendingTimers.push(timer);
      },
    },
    logger: {warn: recordLogEntry, error: recordLogEntry},
    ...options.dependencies,
  };
  const server = createServer(dependencies);
  const workspace = await createWorkspaceFixture(firestore, options);
  const workspaceContext: WorkspaceContext = {
    ...server.context,
    workspaceId: workspace.workspaceId,
  };

  async function runCommand<Name extends CommandName>(
    caller: TestCaller,
    name: Name,
    input: CommandInput<Name>,
  ): Promise<CommandOutput<Name>> {
    const idToken = buildIdToken(caller);
    const {output} = await server.executeCommand(
      {name, input, workspaceId: idToken?.workspaceId},
      {idToken, clientIp: '127.0.0.1', workload: getCommandDefinition(name).workload ?? 'live'},
    );
    return output as CommandOutput<Name>;
  }

  /** Delivers carrier events and runs due timers until neither remains. */
  async function flushPendingEvents(): Promise<void> {
    const events = telephony.takePendingEvents();
    if (events.length > 0) {
      await server.handleTelephonyEvents(events);
    }
    const dueTimers = remove(pendingTimers, ({runAt}) => runAt <= clock.now());
    for (const timer of dueTimers) {
      await server.runTimer(timer);
    }
    if (events.length + dueTimers.length > 0) {
      await flushPendingEvents();
    }
  }

  /** Stops at each timer and carrier deadline on the way, so each runs at its own time. */
  async function advanceClock(durationMs: number): Promise<void> {
    const endTime = clock.now() + durationMs;
    await flushPendingEvents();
    while (clock.now() < endTime) {
      const timerDeadlines = pendingTimers.map(({runAt}) => runAt);
      clock.advanceTo(Math.min(endTime, telephony.getNextDeadline() ?? endTime, ...timerDeadlines));
      await flushPendingEvents();
    }
  }

  async function closeConnections(): Promise<void> {
    await firestore.terminate();
    await deleteApp(app);
  }

  return {
    projectId,
    firestore,
    auth,
    clock,
    telephony,
    mailer,
    pendingTimers,
    logEntries,
    dependencies,
    server,
    workspace,
    workspaceContext,
    runCommand,
    flushPendingEvents,
    advanceClock,
    closeConnections,
  };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
