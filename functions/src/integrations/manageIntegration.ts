import {randomUUID} from 'node:crypto';

import {CommandError, getCrmSystemInfo} from '@domain';

import {getCollection, loadDocument, type CommandHandler} from '../server';
import {testLookup} from './connectIntegration';
import {buildSyncSchedule, scheduleContactSync} from './contactSync';
import {deleteLookups} from './crmLookups';
import {changeIntegration, loadActiveIntegration} from './integrationStore';
import {runCrmOperation} from './runCrmOperation';

export const testIntegration: CommandHandler<'testIntegration'> = async (context, {system}) => {
  const integration = await loadActiveIntegration(context, system);
  // An admin's test overrides Dialtide's own pause, but not the vendor's Retry-After.
  const error = integration.error?.code === 'crmAuthFailed' ? null : integration.error;
  await runCrmOperation(context, {...integration, error}, 'lookup', testLookup);
};

export const updateIntegration: CommandHandler<'updateIntegration'> = async (
  context,
  {system, syncsContacts, logsCalls},
) => {
  if (!getCrmSystemInfo(system).isFullFeatured) {
    throw new CommandError('invalidInput', `System ${system} supports lookup only`);
  }
  const integration = await loadActiveIntegration(context, system);
  await changeIntegration(context, integration, current => {
    const enabledOperations = {
      lookup: true,
      activity: true,
      contactSync: syncsContacts,
      callLog: logsCalls,
    };
    const isErrorObsolete = current.error && !enabledOperations[current.error.operation];
    return {
      syncsContacts,
      logsCalls,
      ...(syncsContacts !== current.syncsContacts &&
        buildSyncSchedule(syncsContacts, context.clock.now())),
      ...(isErrorObsolete && {state: 'connected', error: null}),
    };
  });
  if (syncsContacts && !integration.syncsContacts) {
    await scheduleContactSync(context, system);
  }
};

export const syncIntegration: CommandHandler<'syncIntegration'> = async (context, {system}) => {
  const integration = await loadActiveIntegration(context, system);
  if (!integration.syncsContacts) {
    throw new CommandError('conflict', `Integration ${system} has syncsContacts=false`);
  }
  await changeIntegration(context, integration, ({syncsContacts}) =>
    buildSyncSchedule(syncsContacts, context.clock.now()),
  );
  await scheduleContactSync(context, system);
};

/** Deletes the credentials and the cached CRM data. Synced contacts remain. */
export const disconnectIntegration: CommandHandler<'disconnectIntegration'> = async (
  context,
  {system},
) => {
  const reference = getCollection(context, 'integrations').doc(system);
  await context.firestore
    .batch()
    .delete(getCollection(context, 'integrationCredentials').doc(system))
    .delete(getCollection(context, 'integrationAuthorizations').doc(system))
    .set(reference, {
      ...(await loadDocument(reference)),
      state: 'disconnected',
      error: null,
      connectionId: randomUUID(),
      ...buildSyncSchedule(false, context.clock.now()),
    })
    .commit();
  await deleteLookups(getCollection(context, 'crmLookups').where('system', '==', system));
};
