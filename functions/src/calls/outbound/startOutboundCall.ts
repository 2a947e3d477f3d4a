import {FieldValue} from 'firebase-admin/firestore';

import {CommandError, getLocalDate, type Call, type User} from '@domain';

import {prepareOutboundCall, type OutboundCallRequest} from './prepareOutboundCall';
import {reserveDailyUsage} from '../../compliance';
import {getCollection, type WorkspaceContext} from '../../server';
import {dispatchCallEvent} from '../dispatchCallEvent';

async function refundDailyUsage(context: WorkspaceContext, {startedAt, policy}: Call) {
  await getCollection(context, 'dailyUsage')
    .doc(getLocalDate(startedAt, policy.timezone))
    .set({callCount: FieldValue.increment(-1)}, {merge: true});
}

async function createOutboundCall(
  context: WorkspaceContext,
  agent: User | null,
  request: OutboundCallRequest,
): Promise<Call> {
  const {newCall, snapshots} = await prepareOutboundCall(context, agent, request);
  await reserveDailyUsage(context, 'call');
  let isCreated = false;
  try {
    const event = {type: 'outboundStarted', agent} as const;
    const {call, change} = await dispatchCallEvent(context, newCall.id, event, {
      newCall,
      snapshots,
    });
    isCreated = change !== null;
    return call;
  } finally {
    if (!isCreated) {
      await refundDailyUsage(context, newCall);
    }
  }
}

/** Returns the call stored under request.callId, creating it unless an earlier request has. */
export async function startOutboundCall(
  context: WorkspaceContext,
  agent: User | null,
  request: OutboundCallRequest,
): Promise<Call> {
  try {
    return await createOutboundCall(context, agent, request);
  } catch (error) {
    // The earlier request can itself cause a refusal: it took the claim or the day's last call.
    const callRef = getCollection(context, 'calls').doc(request.callId);
    const existingCall = error instanceof CommandError ? (await callRef.get()).data() : undefined;
    if (!existingCall) {
      throw error;
    }
    return existingCall;
  }
}
