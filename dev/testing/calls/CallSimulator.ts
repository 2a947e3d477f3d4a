import {
  applyCallEvent,
  getAgentLeg,
  getCallActivities,
  type Call,
  type CallbackAction,
  type CallEvent,
  type IvrVersion,
  type LegCommand,
  type LegEvent,
  type LookupTables,
  type Queue,
  type RouteTarget,
} from '@domain';

import {buildCall, buildIvrVersion} from '../../builders/calls';
import {buildQueue, buildUser, TEST_TIME} from '../../builders/workspace';

type LegEventFields<Event = LegEvent> = Event extends unknown
  ? Omit<Event, 'eventId' | 'occurredAt' | 'commandId' | 'clientReference'> & Partial<Event>
  : never;

export const SIMULATED_AGENT_IDS = ['maya', 'tom'];

/** Runs one call through the pure state machine, with the idle agents SIMULATED_AGENT_IDS. */
export class CallSimulator {
  call: Call;
  now = TEST_TIME;
  readonly commands: LegCommand[] = [];
  readonly callbackActions: CallbackAction[] = [];
  private readonly tables: LookupTables;
  private eventCount = 0;

  constructor(options: {call?: Partial<Call>; queue?: Partial<Queue>; menu?: IvrVersion} = {}) {
    const {menu = buildIvrVersion()} = options;
    const queue = buildQueue(options.queue);
    const agents = SIMULATED_AGENT_IDS.map(id =>
      buildUser({id, status: 'available', queueIds: [queue.id]}),
    );
    this.call = buildCall(options.call);
    this.tables = {
      queues: new Map([
        [queue.id, queue],
        ['deleted', null],
      ]),
      idleAgents: new Map(agents.map(agent => [agent.id, agent])),
      publishedMenus: new Map([
        [menu.menuId, menu],
        ['deleted', null],
      ]),
      ivrVersions: new Map([[menu.id, menu]]),
      queuePositions: new Map([[this.call.id, 1]]),
    };
  }

  applyEvent(event: CallEvent): void {
    const activities = getCallActivities(this.call);
    const idleAgents = new Map(this.tables.idleAgents);
    activities.forEach((_activity, userId) => idleAgents.set(userId, null));
    const transition = applyCallEvent(this.call, event, {
      ...this.tables,
      idleAgents,
      now: this.now,
    });
    this.call = transition.call;
    this.commands.push(...transition.commands);
    this.callbackActions.push(...transition.callbackActions);
  }

  buildLegEvent(fields: LegEventFields): LegEvent {
    const eventId = `event-${++this.eventCount}`;
    return {eventId, occurredAt: this.now, commandId: null, clientReference: null, ...fields};
  }

  startInbound(assignedTo: RouteTarget = {type: 'queue', id: 'support'}): void {
    this.applyEvent({type: 'inboundStarted', number: {assignedTo, businessHours: null}});
  }

  /** Rings maya, answers and connects her audio. Returns the id of her leg. */
  connectAgent(): string {
    this.applyEvent({type: 'agentMatched', userId: 'maya'});
    this.applyEvent({type: 'offerAccepted', userId: 'maya', offerId: this.call.offer!.id});
    const legId = getAgentLeg(this.call)!.id;
    this.applyEvent(this.buildLegEvent({type: 'leg.answered', legId}));
    return legId;
  }

  /** Applies each deadline on the way at its own time. No carrier event arrives meanwhile. */
  advanceClock(durationMs: number): void {
    const endTime = this.now + durationMs;
    while (this.call.nextDeadline !== null && this.call.nextDeadline <= endTime) {
      this.now = Math.max(this.now, this.call.nextDeadline);
      this.applyEvent({type: 'deadlineReached'});
    }
    this.now = endTime;
  }
}
