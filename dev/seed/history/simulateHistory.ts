import {sortBy} from 'es-toolkit';

import {
  applyCallbackAction,
  createCall,
  getHandlings,
  getLastCallSummary,
  MINUTE_MS,
  type Call,
  type Callback,
  type CallPolicy,
  type Disposition,
  type EpochMs,
  type LookupTables,
} from '@domain';

import {AgentRoster} from './AgentRoster';
import type {CallPlan} from './CallPlan';
import {CallSimulation} from './CallSimulation';
import {simulatePhase} from './simulatePhase';
import {MAIN_NUMBER} from '../northwind/numbers';
import {SALES_QUEUE} from '../northwind/queues';
import type {SeedContext} from '../SeedContext';

export interface HistoryContext extends SeedContext {
  tables: LookupTables;
  policy: CallPolicy;
  dispositions: Disposition[];
}

function simulateCall(
  context: HistoryContext,
  roster: AgentRoster,
  plan: CallPlan,
  callId: string,
): CallSimulation {
  const {contacts, dispositions, policy, random, tables, workspaceId} = context;
  const {callback, customerPhone, direction, number, startedAt} = plan;
  const isInbound = direction === 'inbound';
  const call = createCall({
    id: callId,
    workspaceId,
    direction,
    startedAt,
    policy,
    from: isInbound ? customerPhone : number.e164,
    to: isInbound ? number.e164 : (customerPhone ?? ''),
    callerIdNumberId: number.id,
    contact: contacts.find(({phone}) => phone === customerPhone) ?? null,
    callbackId: callback?.id,
    queueId: callback?.queueId,
    queueName: callback?.queueName,
  });
  const simulation = new CallSimulation(call, tables);
  if (isInbound) {
    simulation.applyEvent({type: 'inboundStarted', number});
  } else {
    const agent = roster.selectAgent(call.queueId ?? SALES_QUEUE.id, [], startedAt);
    simulation.advanceTime(roster.getBusyDurationMs(agent.id, startedAt));
    simulation.applyEvent({type: 'outboundStarted', agent});
  }
  while (simulation.call.phase.name !== 'ended') {
    simulatePhase({simulation, plan, roster, dispositions, random});
  }
  return simulation;
}

function getFinishTime({call, now}: CallSimulation): EpochMs {
  return Math.max(now, ...getHandlings(call).map(({wrapUpSavedAt}) => wrapUpSavedAt ?? now));
}

/** The contact's next call copies lastCall as its previousCall. */
function updateLastCall({contacts}: SeedContext, call: Call): void {
  const contact = contacts.find(({id}) => id === call.contactId);
  if (contact) {
    contact.lastCall = getLastCallSummary(call) ?? contact.lastCall;
  }
}

function planReturnCall({numbers, random}: SeedContext, callback: Callback): CallPlan {
  return {
    direction: 'outbound',
    startedAt: callback.requestedAt + random.sampleInteger(25 * MINUTE_MS, 50 * MINUTE_MS),
    number: numbers.find(({id}) => id === callback.numberId) ?? MAIN_NUMBER,
    customerPhone: callback.contactPhone,
    callback,
  };
}

/**
 * Simulates the plans in time order, and a return call for each queue callback. Omits calls that
 * would not have finished by context.now.
 */
export function simulateHistory(context: HistoryContext, plans: CallPlan[]) {
  const roster = new AgentRoster(context.users, context.random);
  const simulations: CallSimulation[] = [];
  const callbacksById = new Map<string, Callback | null>();
  let pendingPlans = sortBy(plans, ['startedAt']);

  for (let plan = pendingPlans.shift(); plan; plan = pendingPlans.shift()) {
    if (plan.callback && callbacksById.get(plan.callback.id)?.state !== 'pending') {
      continue;
    }
    const simulation = simulateCall(context, roster, plan, `history-${simulations.length + 1}`);
    if (getFinishTime(simulation) > context.now) {
      continue;
    }
    simulations.push(simulation);
    updateLastCall(context, simulation.call);
    for (const {action, call, at} of simulation.callbackActions) {
      const {callbackId} = action;
      const callback = applyCallbackAction(callbacksById.get(callbackId) ?? null, action, call, at);
      callbacksById.set(callbackId, callback);
      if (action.type === 'request' && callback?.waitingCallId === null) {
        pendingPlans = sortBy([...pendingPlans, planReturnCall(context, callback)], ['startedAt']);
      }
    }
  }
  return {
    simulations,
    callbacks: [...callbacksById.values()].filter(callback => callback !== null),
  };
}
