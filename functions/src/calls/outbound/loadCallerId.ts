import {compact} from 'es-toolkit';

import {
  canPlaceCalls,
  CommandError,
  getPhoneCountry,
  selectSenderNumber,
  type PhoneNumber,
} from '@domain';

import {getCollection, loadDocuments, type WorkspaceScope} from '../../server';
import type {CallSetup} from '../callSetup';
import type {OutboundCallRequest} from './prepareOutboundCall';

async function findVoiceNumber(
  scope: WorkspaceScope,
  {snapshots}: CallSetup,
  numberId?: string | null,
) {
  const number =
    numberId && (await snapshots.loadData(getCollection(scope, 'numbers').doc(numberId)));
  return number && canPlaceCalls(number) ? number : undefined;
}

/** Reads only the numbers that selectSenderNumber could prefer to the workspace's default. */
async function findDefaultCallerId(scope: WorkspaceScope, setup: CallSetup, to: string) {
  const {defaultNumberId} = setup.settings;
  const country = getPhoneCountry(to);
  const defaultNumber = await findVoiceNumber(scope, setup, defaultNumberId);
  if (defaultNumber?.country === country) {
    return defaultNumber;
  }
  const collection = getCollection(scope, 'numbers');
  const numbers = await loadDocuments(
    defaultNumber ? collection.where('country', '==', country) : collection,
  );
  return selectSenderNumber(
    compact([...numbers, defaultNumber]),
    'voice',
    country,
    defaultNumberId,
  );
}

/** A callback whose number has since been released falls back to the default caller ID. */
export async function loadCallerId(
  scope: WorkspaceScope,
  setup: CallSetup,
  {to, callerIdNumberId, fields}: OutboundCallRequest,
): Promise<PhoneNumber> {
  const requestedNumber = await findVoiceNumber(scope, setup, callerIdNumberId);
  const usesDefault = !requestedNumber && (!callerIdNumberId || fields?.callbackId);
  const callerId = usesDefault ? await findDefaultCallerId(scope, setup, to) : requestedNumber;
  if (!callerId) {
    const message = `No active voice number matches callerIdNumberId ${callerIdNumberId}`;
    throw new CommandError('noVoiceNumber', message);
  }
  return callerId;
}
