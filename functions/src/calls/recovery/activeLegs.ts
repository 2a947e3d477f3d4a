import {randomUUID} from 'node:crypto';

import type {ActiveLeg} from '@domain';

import type {ServerContext} from '../../server';
import {isTelephonyError, retryCarrierRequest} from '../../telephony';

export async function loadActiveLegs(context: ServerContext): Promise<Map<string, ActiveLeg>> {
  const legs = await retryCarrierRequest(context, () => context.telephony.listActiveLegs({}));
  return new Map(legs.map(leg => [leg.legId, leg]));
}

/** Ends a leg that no live call uses, so that no outbox covers it. */
export async function endOrphanLeg(
  context: ServerContext,
  legId: string,
  clientReference: string,
): Promise<void> {
  const params = {legId, clientReference, commandId: randomUUID()};
  try {
    await retryCarrierRequest(context, () => context.telephony.endLeg(params));
  } catch (error) {
    if (!isTelephonyError(error, 'notFound')) {
      throw error;
    }
  }
}
