import {normalizePhone, type PhoneNumber, type RouteTarget, type TelephonyEventOf} from '@domain';

import {
  defineInstanceState,
  getCollection,
  getNumberRouteRef,
  type ServerContext,
  type WorkspaceContext,
} from '../server';
import {loadCallSetup, type CallSetup} from './callSetup';
import {getCallRefs} from './commit/commitCallEvent';

export type IncomingLeg = Pick<
  TelephonyEventOf<'leg.incoming'>,
  'legId' | 'from' | 'to' | 'occurredAt'
>;

interface InboundSetup extends CallSetup {
  context: WorkspaceContext;
  number: PhoneNumber;
}

/** Says which documents to read. Every decision uses the documents themselves. */
interface NumberHint {
  workspaceId: string;
  numberId: string;
  assignedTo?: RouteTarget | null;
}

const getHintsByNumber = defineInstanceState(() => new Map<string, NumberHint>());

function getTargetRefs(context: WorkspaceContext, target: NumberHint['assignedTo']) {
  if (target?.type === 'queue') {
    return [getCollection(context, 'queues').doc(target.id)];
  }
  return target?.type === 'ivr' ? [getCollection(context, 'ivrMenus').doc(target.id)] : [];
}

/** Returns null if the hinted workspace does not own the called number. */
async function loadHintedSetup(
  serverContext: ServerContext,
  {legId, from, to}: IncomingLeg,
  {workspaceId, numberId, assignedTo}: NumberHint,
): Promise<InboundSetup | null> {
  const context = {...serverContext, workspaceId};
  const numberRef = getCollection(context, 'numbers').doc(numberId);
  const setup = await loadCallSetup(context, normalizePhone(from ?? ''), [
    numberRef,
    ...getCallRefs(context, legId),
    ...getTargetRefs(context, assignedTo),
  ]);
  const number = await setup.snapshots.loadData(numberRef);
  return number?.e164 === to && number.state !== 'failed' ? {...setup, context, number} : null;
}

/**
 * Returns null if no workspace owns the called number. The first call to a number takes three round
 * trips (route, number, target). It leaves a hint, with which later calls take one.
 */
export async function loadInboundSetup(
  context: ServerContext,
  leg: IncomingLeg,
): Promise<InboundSetup | null> {
  const hints = getHintsByNumber(context);
  const hint = hints.get(leg.to);
  // The hint may name a deleted workspace. Any other failure recurs below and is thrown there.
  let setup = hint ? await loadHintedSetup(context, leg, hint).catch(() => null) : null;
  if (!setup) {
    const route = (await getNumberRouteRef(context.firestore, leg.to).get()).data();
    setup = route ? await loadHintedSetup(context, leg, route) : null;
  }
  if (setup) {
    const {id: numberId, assignedTo} = setup.number;
    hints.set(leg.to, {workspaceId: setup.context.workspaceId, numberId, assignedTo});
  }
  return setup;
}
