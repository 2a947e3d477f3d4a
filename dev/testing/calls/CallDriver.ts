import {capitalize} from 'es-toolkit';
import {Timestamp} from 'firebase-admin/firestore';

import {
  DAY_MS,
  getUserLeg,
  getWrapUpId,
  SECOND_MS,
  type AgentStatus,
  type Call,
  type CommandInput,
  type IvrMenu,
  type PhoneNumber,
  type Queue,
  type User,
  type VoiceSession,
  type WrapUp,
} from '@domain';
import {getCollection, loadDocument} from '@functions/server';

import {buildIvrMenu, buildIvrVersion} from '../../builders/calls';
import {buildContact} from '../../builders/contacts';
import {buildPhoneNumber} from '../../builders/workspace';
import type {DialOutcome, LegSnapshot} from '../../carrier/control/types';
import type {TestContext} from '../createTestContext';

/** The defaults of buildContact and buildPhoneNumber. */
export const CUSTOMER_PHONE = buildContact().phone;
export const WORKSPACE_PHONE = buildPhoneNumber().e164;

export interface IncomingCall {
  from?: string | null;
  to?: string;
  /** Each character answers one prompt that gathers a digit. */
  digits?: string;
}

export type WrapUpFields = Partial<Pick<WrapUp, 'disposition' | 'note' | 'callbackAt'>>;

/**
 * Acts as customers and as agents' phones, through the real webhooks, commands and triggers.
 * Every action flushes the events that it causes.
 */
export class CallDriver {
  private outboundCallCount = 0;

  constructor(private readonly context: TestContext) {}

  /** Adds an available agent whose heartbeat stays fresh. Agents added earlier are idle longer. */
  async addAgent(overrides: Partial<User> = {}): Promise<User> {
    const {status = 'available'} = overrides;
    const statusSince = this.takeUniqueTime();
    const agent = await this.context.workspace.addUser({
      ...(overrides.id && {name: capitalize(overrides.id)}),
      requestedStatus: status,
      status,
      statusSince,
      idleSince: status === 'available' ? statusSince : null,
      ...overrides,
    });
    await this.startHeartbeat(agent);
    return agent;
  }

  /** Adds a queue and a number that targets it. */
  async addQueueWithNumber(
    overrides: Partial<Queue> = {},
    number: Partial<PhoneNumber> = {},
  ): Promise<Queue> {
    const queue = await this.context.workspace.addQueue(overrides);
    await this.context.workspace.addNumber({assignedTo: {type: 'queue', id: queue.id}, ...number});
    return queue;
  }

  async publishMenu(overrides: Partial<IvrMenu> = {}): Promise<IvrMenu> {
    const menu = buildIvrMenu(overrides);
    const version = buildIvrVersion(menu);
    await this.context.workspace.setDocument('ivrVersions', version.id, version);
    await this.context.workspace.setDocument('ivrMenus', menu.id, menu);
    return menu;
  }

  /** Dates the heartbeat ahead, so that it stays fresh while a test advances the clock. */
  startHeartbeat(agent: User): Promise<void> {
    return this.writeHeartbeat(agent, this.context.clock.now() + 400 * DAY_MS);
  }

  /** Writes the agent's last heartbeat now. */
  stopHeartbeat(agent: User): Promise<void> {
    return this.writeHeartbeat(agent, this.context.clock.now());
  }

  async requestStatus(agent: User, requestedStatus: AgentStatus): Promise<void> {
    const {workspace, server, flushPendingEvents} = this.context;
    await workspace.updateDocument('users', agent.id, {requestedStatus});
    await server.runTrigger('requestedStatusChanged', workspace.workspaceId, agent.id);
    await flushPendingEvents();
  }

  /** Returns the call's id, which is also the id of the customer's leg. */
  async receiveCall(call: IncomingCall = {}): Promise<string> {
    const {from = CUSTOMER_PHONE, to = WORKSPACE_PHONE, digits} = call;
    this.takeUniqueTime();
    const callId = this.context.telephony.control.placeCall({from, to, digits});
    await this.context.flushPendingEvents();
    return callId;
  }

  async pressDigits(callId: string, digits: string): Promise<void> {
    const {legId} = await this.getCustomerLeg(callId);
    if (!this.context.telephony.control.pressDigits(legId, digits)) {
      throw new Error(`Leg ${legId} is not gathering digits`);
    }
    await this.context.flushPendingEvents();
  }

  async hangUpCustomer(callId: string): Promise<void> {
    this.context.telephony.control.hangUp((await this.getCustomerLeg(callId)).legId);
    await this.context.flushPendingEvents();
  }

  /** Connects the session's audio and returns the id of its leg. */
  async connectAudio({token}: VoiceSession): Promise<string> {
    const legId = this.context.telephony.control.connectVoiceSession(token);
    await this.context.flushPendingEvents();
    return legId;
  }

  /** Returns the id of the agent's leg. */
  async answerCall(agent: User, callId: string): Promise<string> {
    const input = await this.getOfferInput(callId);
    return this.connectAudio(await this.context.runCommand(agent, 'answerCall', input));
  }

  async declineCall(agent: User, callId: string): Promise<void> {
    await this.context.runCommand(agent, 'declineCall', await this.getOfferInput(callId));
    await this.context.flushPendingEvents();
  }

  /** Receives a call, which must ring the agent, and answers it. */
  async connectCall(agent: User, call?: IncomingCall): Promise<string> {
    const callId = await this.receiveCall(call);
    await this.answerCall(agent, callId);
    return callId;
  }

  async endCall(agent: User, callId: string): Promise<void> {
    await this.context.runCommand(agent, 'endCall', {callId});
    await this.context.flushPendingEvents();
  }

  async saveWrapUp(agent: User, callId: string, fields: WrapUpFields = {}): Promise<void> {
    const {workspace, server, flushPendingEvents} = this.context;
    const {disposition = 'resolved', note = '', callbackAt = null} = fields;
    const wrapUpId = getWrapUpId(callId, agent.id);
    const savedAt = Timestamp.fromMillis(this.takeUniqueTime());
    const wrapUp = {callId, agentId: agent.id, disposition, note, callbackAt, savedAt};
    await workspace.setDocument('wrapUps', wrapUpId, wrapUp);
    await server.runTrigger('wrapUpWritten', workspace.workspaceId, wrapUpId);
    await flushPendingEvents();
  }

  /** Runs one whole answered call. waitSeconds must be below the ring timeout. */
  async completeCall(
    agent: User,
    options: IncomingCall &
      WrapUpFields & {waitSeconds?: number; talkSeconds?: number; wrapUpSeconds?: number} = {},
  ): Promise<string> {
    const {waitSeconds = 0, talkSeconds = 0, wrapUpSeconds = 0} = options;
    const callId = await this.receiveCall(options);
    await this.context.advanceClock(waitSeconds * SECOND_MS);
    await this.answerCall(agent, callId);
    await this.context.advanceClock(talkSeconds * SECOND_MS);
    await this.endCall(agent, callId);
    await this.context.advanceClock(wrapUpSeconds * SECOND_MS);
    await this.saveWrapUp(agent, callId, options);
    return callId;
  }

  /** Places a manual call and connects the agent's audio. The customer's phone then rings. */
  async placeCall(agent: User, input: Partial<CommandInput<'placeCall'>> = {}): Promise<string> {
    const request = {callId: this.createCallId(), to: CUSTOMER_PHONE, ...input};
    await this.connectAudio(await this.context.runCommand(agent, 'placeCall', request));
    return request.callId;
  }

  async claimCallback(agent: User, callbackId: string): Promise<string> {
    const request = {callId: this.createCallId(), callbackId};
    await this.connectAudio(await this.context.runCommand(agent, 'claimCallback', request));
    return request.callId;
  }

  async resolveDial(callId: string, outcome: DialOutcome): Promise<void> {
    this.context.telephony.control.resolveDial((await this.getCustomerLeg(callId)).legId, outcome);
    await this.context.flushPendingEvents();
  }

  getCall(callId: string): Promise<Call> {
    return loadDocument(getCollection(this.context.workspace, 'calls').doc(callId));
  }

  getUser({id}: User): Promise<User> {
    return loadDocument(getCollection(this.context.workspace, 'users').doc(id));
  }

  /** Returns the id of the agent whom the call rings, or null. */
  async getRingingAgentId(callId: string): Promise<string | null> {
    return (await this.getCall(callId)).offer?.agentId ?? null;
  }

  async getOfferInput(callId: string): Promise<CommandInput<'answerCall'>> {
    const {offer, state} = await this.getCall(callId);
    if (!offer) {
      throw new Error(`Call ${callId} has no offer in state ${state}`);
    }
    return {callId, offerId: offer.id};
  }

  /** Returns the carrier's view of the customer's leg. */
  async getCustomerLeg(callId: string): Promise<LegSnapshot> {
    return this.context.telephony.control.getLeg((await this.getCall(callId)).customerLeg.id);
  }

  /** Returns the carrier's view of the user's live leg. */
  async getAppLeg(user: User, callId: string): Promise<LegSnapshot> {
    const leg = getUserLeg(await this.getCall(callId), user.id);
    if (!leg) {
      throw new Error(`User ${user.id} has no live leg in call ${callId}`);
    }
    return this.context.telephony.control.getLeg(leg.id);
  }

  /** Returns the texts that were played to the customer, oldest first. */
  async listPrompts(callId: string): Promise<string[]> {
    const {heardAudio} = await this.getCustomerLeg(callId);
    return heardAudio.filter(({type}) => type === 'prompt').map(({text}) => text);
  }

  private createCallId(): string {
    return `outbound-${++this.outboundCallCount}`;
  }

  /** Advances the clock by 1 ms, so that consecutive actions have a defined order. */
  private takeUniqueTime(): number {
    const {clock} = this.context;
    clock.advanceTo(clock.now() + 1);
    return clock.now();
  }

  private writeHeartbeat({id}: User, at: number): Promise<void> {
    const heartbeat = {deviceId: `${id}-phone`, deviceName: 'Phone', at: Timestamp.fromMillis(at)};
    return this.context.workspace.setDocument('heartbeats', id, heartbeat);
  }
}
