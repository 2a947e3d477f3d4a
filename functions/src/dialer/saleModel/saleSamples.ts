import type {WriteBatch} from 'firebase-admin/firestore';

import {getHandlings, getLeadFeatures, getPhoneCountry, type Call, type LeadFeature} from '@domain';

import {getSaleModelRef} from './storedModel';
import type {CallChange} from '../../calls';
import {loadContactFields} from '../../contacts';
import {getCollection, type WorkspaceScope} from '../../server';

/** Uses the contact's last call before this one, so that a call's result is not among its inputs. */
export async function loadCallFeatures(scope: WorkspaceScope, call: Call): Promise<LeadFeature[]> {
  const contactIds = call.contactId === null ? [] : [call.contactId];
  const [contact] = await loadContactFields(scope, contactIds, ['tags', 'company']);
  return getLeadFeatures({
    tags: contact?.tags ?? [],
    company: contact?.company ?? null,
    country: getPhoneCountry(call.to),
    lastCall: call.previousCall,
  });
}

/**
 * Stores a sample when the first agent of a dialer or manual call saves a disposition. Callbacks
 * and timed-out wrap-ups say nothing about selling, and yield none.
 */
export async function addSaleSampleWrites(
  scope: WorkspaceScope,
  {previous, next: call}: CallChange,
  batch: WriteBatch,
): Promise<void> {
  if (call.direction !== 'outbound' || call.callbackId !== null) {
    return;
  }
  const [handling] = getHandlings(call);
  const [previousHandling] = previous ? getHandlings(previous) : [];
  if (!handling?.wrapUpSavedAt || handling.wrapUpSavedAt === previousHandling?.wrapUpSavedAt) {
    return;
  }
  const {agentId, isConversion, startedAt: at} = handling;
  const sample = {
    id: call.id,
    agentId,
    features: await loadCallFeatures(scope, call),
    isConversion,
    at,
  };
  batch.set(getCollection(scope, 'saleSamples').doc(call.id), sample);
  batch.set(getSaleModelRef(scope), {hasNewSamples: true}, {merge: true});
}
