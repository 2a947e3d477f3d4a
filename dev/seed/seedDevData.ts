import {DAY_MS} from '@domain';
import {createServer} from '@functions/createServer';
import type {ServerDependencies} from '@functions/server';

import {Random} from './Random';
import type {SeedCarrier, SeedContext, SeedStep} from './SeedContext';
import {markOldVoicemailsHandled} from './steps/markOldVoicemailsHandled';
import {resetEmptyWorkspace} from './steps/resetEmptyWorkspace';
import {seedAccounts} from './steps/seedAccounts';
import {seedCallHistory} from './steps/seedCallHistory';
import {seedContacts} from './steps/seedContacts';
import {seedDialer} from './steps/seedDialer';
import {seedDraftMenu} from './steps/seedDraftMenu';
import {seedInboundRouting} from './steps/seedInboundRouting';
import {seedIntegrations} from './steps/seedIntegrations';
import {seedInvitations} from './steps/seedInvitations';
import {seedMessaging} from './steps/seedMessaging';
import {seedOfflineTimes} from './steps/seedOfflineTimes';
import {seedSaleModel} from './steps/seedSaleModel';
import {seedSupervision} from './steps/seedSupervision';
import {seedWorkspace} from './steps/seedWorkspace';
import {NORTHWIND_WORKSPACE_ID} from './testLogins';
import {WorkspaceFixture} from '../builders/WorkspaceFixture';

const RANDOM_SEED = 20_270_112;
/**
 * Covers the default range of Insights and the period that it is compared with. A longer history
 * slows live calls: on each write, the emulator scans the collection once per query listener.
 */
const DEFAULT_HISTORY_DAY_COUNT = 14;
const WORKSPACE_AGE_MS = 90 * DAY_MS;

/** Each step may use what the steps before it have added to the context. */
const SEED_STEPS: SeedStep[] = [
  seedWorkspace,
  seedAccounts,
  seedInboundRouting,
  seedContacts,
  seedCallHistory,
  seedSupervision,
  markOldVoicemailsHandled,
  seedOfflineTimes,
  seedIntegrations,
  seedDraftMenu,
  seedMessaging,
  seedSaleModel,
  seedDialer,
  seedInvitations,
  resetEmptyWorkspace,
];

export interface SeedOptions {
  dependencies: ServerDependencies;
  carrier: SeedCarrier;
  historyDayCount?: number;
}

/** Fills empty emulators with Northwind, the empty workspace and the test logins. */
export async function seedDevData(options: SeedOptions): Promise<void> {
  const {dependencies, carrier, historyDayCount = DEFAULT_HISTORY_DAY_COUNT} = options;
  const now = dependencies.clock.now();
  const context: SeedContext = {
    ...createServer(dependencies).context,
    workspaceId: NORTHWIND_WORKSPACE_ID,
    carrier,
    fixture: new WorkspaceFixture(dependencies.firestore, NORTHWIND_WORKSPACE_ID),
    random: new Random(RANDOM_SEED),
    now,
    createdAt: now - WORKSPACE_AGE_MS,
    historyDayCount,
    users: [],
    queues: [],
    numbers: [],
    contacts: [],
    calls: [],
    recordingsByCallId: new Map(),
  };
  for (const runStep of SEED_STEPS) {
    await runStep(context);
  }
}
