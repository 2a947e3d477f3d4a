import {canPlaceCalls, type AvailableNumber, type PhoneNumber} from '@domain';

import {changeRoutingConfig} from '../routingConfig';
import {
  getCollection,
  getNumberRouteRef,
  getSettingsRef,
  loadDocuments,
  loadSettings,
  type WorkspaceScope,
} from '../server';

export function getNumberRef(scope: WorkspaceScope, numberId: string) {
  return getCollection(scope, 'numbers').doc(numberId);
}

/** Activates a pending number with the carrier's details. The first becomes the default caller ID. */
export function activateNumber(
  scope: WorkspaceScope,
  numberId: string,
  details: AvailableNumber,
): Promise<void> {
  const numberRef = getNumberRef(scope, numberId);
  return changeRoutingConfig(scope, async batch => {
    const [snapshot, {defaultNumberId}] = await Promise.all([numberRef.get(), loadSettings(scope)]);
    const number = snapshot.data();
    if (number?.state !== 'pending') {
      return;
    }
    const activeNumber: PhoneNumber = {...number, ...details, state: 'active'};
    batch.set(numberRef, activeNumber);
    if (defaultNumberId === null && canPlaceCalls(activeNumber)) {
      batch.update(getSettingsRef(scope), {defaultNumberId: numberId});
    }
  });
}

/** A failed number releases its route, so that any workspace can order it again. */
export function markNumberFailed(scope: WorkspaceScope, numberId: string): Promise<void> {
  const numberRef = getNumberRef(scope, numberId);
  return changeRoutingConfig(scope, async batch => {
    const number = (await numberRef.get()).data();
    if (number?.state === 'pending') {
      batch.update(numberRef, {state: 'failed'});
      batch.delete(getNumberRouteRef(scope.firestore, number.e164));
    }
  });
}

/** If the number was the default caller ID, the oldest remaining voice number takes over. */
export function deleteNumber(scope: WorkspaceScope, numberId: string): Promise<void> {
  const numberRef = getNumberRef(scope, numberId);
  return changeRoutingConfig(scope, async batch => {
    const [snapshot, {defaultNumberId}] = await Promise.all([numberRef.get(), loadSettings(scope)]);
    const number = snapshot.data();
    batch.delete(numberRef);
    if (number && number.state !== 'failed') {
      batch.delete(getNumberRouteRef(scope.firestore, number.e164));
    }
    if (defaultNumberId === numberId) {
      const numbers = await loadDocuments(getCollection(scope, 'numbers').orderBy('createdAt'));
      const nextDefault = numbers.find(other => other.id !== numberId && canPlaceCalls(other));
      batch.update(getSettingsRef(scope), {defaultNumberId: nextDefault?.id ?? null});
    }
  });
}
