import type {Firestore} from 'firebase-admin/firestore';

import {formatPhone, getLiveAppLegs, parseClientReference, type Call} from '@domain';
import {getCollection} from '@functions/server';

import type {CarrierControlClient, LegSnapshot} from '../../carrier/CarrierControlClient';
import type {CallParty, LiveCall} from '../consoleApi';

function describeCall(call: Call | undefined): string {
  if (call?.offer) {
    return `Ringing ${call.offer.agentName}`;
  }
  switch (call?.phase.name) {
    case 'ivr':
      return 'In the menu';
    case 'queued':
      return `Waiting in ${call.queueName}`;
    case 'dialing':
      return 'Being called';
    case 'connected':
      return call.state === 'hold' ? 'On hold' : `With ${call.agentName}`;
    case 'voicemail':
      return 'Voicemail';
    case 'closing':
    case 'ended':
      return 'Ending';
    default:
      return 'Connecting';
  }
}

function listMemberParties(call: Call, legs: LegSnapshot[]): CallParty[] {
  return getLiveAppLegs(call).flatMap(({id, userId, monitorMode}) => {
    const leg = legs.find(({legId}) => legId === id);
    const name = monitorMode
      ? call.monitorLog.find(({supervisorId}) => supervisorId === userId)?.supervisorName
      : call.agentName;
    return leg && name ? {leg, name, role: monitorMode ? 'supervisor' : 'agent'} : [];
  });
}

async function loadCall(firestore: Firestore, leg: LegSnapshot): Promise<Call | undefined> {
  const reference = parseClientReference(leg.clientReference);
  if (!reference) {
    return undefined;
  }
  const {workspaceId, documentId} = reference;
  return (await getCollection({firestore, workspaceId}, 'calls').doc(documentId).get()).data();
}

/** Returns one entry per customer leg that is active at the carrier, oldest first. */
export async function listLiveCalls(
  firestore: Firestore,
  carrier: CarrierControlClient,
): Promise<LiveCall[]> {
  const legs = await carrier.listLegs({isActive: true});
  const customerLegs = legs.filter(({kind}) => kind !== 'app');
  return Promise.all(
    customerLegs.map(async (leg): Promise<LiveCall> => {
      const call = await loadCall(firestore, leg);
      const customerPhone = leg.kind === 'incoming' ? leg.from : leg.to;
      const name =
        call?.contactName ?? (customerPhone ? formatPhone(customerPhone) : 'Withheld number');
      return {
        id: leg.legId,
        customerPhone,
        description: describeCall(call),
        customer: {leg, name, role: 'customer'},
        members: call ? listMemberParties(call, legs) : [],
      };
    }),
  );
}
