import {randomUUID} from 'node:crypto';

import {pick} from 'es-toolkit';

import {
  buildCrmValuesSchema,
  CommandError,
  CRM_LOCATION_FIELDS,
  getCrmSystemInfo,
  isIntegrationActive,
  SECOND_MS,
  type CrmSystem,
  type CrmValues,
  type IntegrationCredentials,
  type OAuthToken,
} from '@domain';

import {getCollection, parseInput, type CommandHandler, type WorkspaceContext} from '../server';
import {getConnector} from './connectors';
import {buildSyncSchedule, scheduleContactSync} from './contactSync';
import {buildPhoneQuery, CrmApi, renewToken, type CrmSession} from './engine';

const CONNECT_TIMEOUT_MS = 12 * SECOND_MS;
/** Reserved for fiction. */
const TEST_PHONE = '+14155550100';

/** A real lookup checks the address, the credentials and the read permission in one step. */
export async function testLookup({connector, api, values}: CrmSession): Promise<void> {
  await connector.findContacts(api, buildPhoneQuery(TEST_PHONE), values);
}

export function parseCrmValues(
  system: CrmSystem,
  values: unknown,
  {isSignIn}: {isSignIn: boolean},
): CrmValues {
  const {requiresSignIn = false} = getCrmSystemInfo(system);
  if (requiresSignIn !== isSignIn) {
    throw new CommandError('invalidInput', `System ${system} has requiresSignIn=${requiresSignIn}`);
  }
  return parseInput(buildCrmValuesSchema(system), values);
}

async function verifyCredentials(
  context: WorkspaceContext,
  system: CrmSystem,
  values: CrmValues,
  signInToken: OAuthToken | null,
): Promise<IntegrationCredentials> {
  const connector = getConnector(system);
  const config = connector.configureApi(values);
  const token = config.oauth
    ? (signInToken ?? (await renewToken(context, config.oauth, null)))
    : null;
  const tokenSource = token ? {getAccessToken: async () => token.accessToken} : undefined;
  const api = new CrmApi(context, {
    config,
    account: {},
    tokenSource,
    timeoutMs: CONNECT_TIMEOUT_MS,
  });
  const account = (await connector.loadAccount?.(api)) ?? {};
  await testLookup({connector, api, values});
  return {connectionId: randomUUID(), values, account, token, refreshLeaseUntil: null};
}

/** Replaces the stored connection only if the new values pass the connection test. */
export async function establishConnection(
  context: WorkspaceContext,
  system: CrmSystem,
  values: CrmValues,
  signInToken: OAuthToken | null,
): Promise<void> {
  const credentials = await verifyCredentials(context, system, values, signInToken);
  const reference = getCollection(context, 'integrations').doc(system);
  const stored = (await reference.get()).data();
  const previous = stored && isIntegrationActive(stored) ? stored : null;
  const {isFullFeatured = false} = getCrmSystemInfo(system);
  const syncsContacts = previous?.syncsContacts ?? isFullFeatured;
  const now = context.clock.now();

  await context.firestore
    .batch()
    .set(getCollection(context, 'integrationCredentials').doc(system), credentials)
    .set(reference, {
      id: system,
      system,
      state: 'connected',
      error: null,
      connectionId: credentials.connectionId,
      connectedAt: now,
      location: pick(values, CRM_LOCATION_FIELDS),
      syncsContacts,
      logsCalls: previous?.logsCalls ?? isFullFeatured,
      ...buildSyncSchedule(syncsContacts, now),
      lastSyncAt: previous?.lastSyncAt ?? null,
      lastSyncCounts: previous?.lastSyncCounts ?? null,
    })
    .commit();
  if (syncsContacts) {
    await scheduleContactSync(context, system);
  }
}

export const connectIntegration: CommandHandler<'connectIntegration'> = (
  context,
  {system, values},
) => establishConnection(context, system, parseCrmValues(system, values, {isSignIn: false}), null);
