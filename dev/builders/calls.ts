import {
  createCall,
  getCallbackId,
  getIvrVersionId,
  RING_TIMEOUT_MS,
  SECOND_MS,
  WRAP_UP_TIMEOUT_MS,
  type AppLeg,
  type Call,
  type Callback,
  type CallHandling,
  type CallVisit,
  type IvrMenu,
  type IvrNode,
  type IvrTree,
  type IvrVersion,
  type QueuedPhase,
  type QueueEntry,
  type Voicemail,
} from '@domain';

import {buildContact} from './contacts';
import {TEST_TIME, TEST_WORKSPACE_ID} from './workspace';

const CALL_ID = 'call-1';
const AGENT = {agentId: 'maya', agentName: 'Maya Okafor'};
const QUEUE = {queueId: 'support', queueName: 'Support'};
const CONTACT = {contactId: 'lena', contactName: 'Lena Weber', contactPhone: '+491713920012'};
const QUEUE_POSITION = {enqueuedAt: TEST_TIME, orderedAt: TEST_TIME, priority: 3};

/** An inbound call from Lena Weber before its first event. */
export function buildCall(overrides: Partial<Call> = {}): Call {
  const call = createCall({
    id: overrides.id ?? CALL_ID,
    workspaceId: TEST_WORKSPACE_ID,
    ...(overrides.direction === 'outbound'
      ? {direction: 'outbound', from: '+442079460100', to: CONTACT.contactPhone}
      : {direction: 'inbound', from: CONTACT.contactPhone, to: '+442079460100'}),
    callerIdNumberId: 'london',
    startedAt: TEST_TIME,
    contact: buildContact(),
    policy: {
      businessName: 'Northwind',
      timezone: 'Europe/London',
      isRecorded: true,
      playsRecordingNotice: true,
      isTranscribed: true,
    },
  });
  return {...call, ...overrides};
}

/** A visit in which the caller still waits. */
export function buildCallVisit(overrides: Partial<CallVisit> = {}): CallVisit {
  return {
    kind: 'queue',
    origin: 'initial',
    ...QUEUE,
    skill: null,
    userId: null,
    enqueuedAt: TEST_TIME,
    serviceLevelSeconds: 20,
    outcome: null,
    waitSeconds: null,
    rings: [],
    handling: null,
    ...overrides,
  };
}

/** A handling in which the agent still talks. */
export function buildCallHandling(overrides: Partial<CallHandling> = {}): CallHandling {
  return {
    ...AGENT,
    startedAt: TEST_TIME,
    endedAt: null,
    talkSeconds: null,
    wrapUpDeadline: null,
    wrapUpSeconds: null,
    wrapUpSavedAt: null,
    disposition: null,
    isConversion: false,
    note: null,
    ...overrides,
  };
}

export function buildAppLeg(overrides: Partial<AppLeg> = {}): AppLeg {
  return {
    id: 'agent-leg',
    userId: AGENT.agentId,
    monitorMode: null,
    state: 'connected',
    deadline: null,
    standingReference: null,
    mediaChangedAt: 0,
    mediaEventIds: [],
    ...overrides,
  };
}

/** A Support call that rings Maya Okafor. */
export function buildRingingCall(overrides: Partial<Call> = {}): Call {
  const phase: QueuedPhase = {
    name: 'queued',
    ...QUEUE,
    ...QUEUE_POSITION,
    requiredSkills: [],
    declines: [],
    announceAt: TEST_TIME + 5 * SECOND_MS,
    callbackOfferAt: null,
    offeredCallbackId: null,
    overflowAt: TEST_TIME + 120 * SECOND_MS,
    overflowTarget: {type: 'voicemail'},
  };
  return buildCall({
    ...QUEUE,
    phase,
    participantIds: [AGENT.agentId],
    customerLeg: {id: CALL_ID, state: 'connected'},
    offer: {id: 'offer-1', ...AGENT, startedAt: TEST_TIME, deadline: TEST_TIME + RING_TIMEOUT_MS},
    visits: [buildCallVisit()],
    ...overrides,
  });
}

/** A Support call that Maya Okafor answered at TEST_TIME. */
export function buildActiveCall(overrides: Partial<Call> = {}): Call {
  return buildRingingCall({
    ...AGENT,
    state: 'active',
    phase: {name: 'connected'},
    answeredAt: TEST_TIME,
    offer: null,
    appLegs: [buildAppLeg()],
    recordingState: 'recording',
    recordingSpans: [{startedAt: TEST_TIME, endedAt: null}],
    visits: [buildCallVisit({outcome: 'answered', waitSeconds: 0, handling: buildCallHandling()})],
    ...overrides,
  });
}

/** A 60 s Support call that ended at TEST_TIME, with Maya Okafor in wrap-up. */
export function buildWrapUpCall(overrides: Partial<Call> = {}): Call {
  const span = {startedAt: TEST_TIME - 60 * SECOND_MS, endedAt: TEST_TIME};
  const wrapUpDeadline = TEST_TIME + WRAP_UP_TIMEOUT_MS;
  const handling = buildCallHandling({...span, talkSeconds: 60, wrapUpDeadline});
  return buildActiveCall({
    ...span,
    state: 'wrapup',
    phase: {name: 'ended'},
    answeredAt: span.startedAt,
    endReason: 'agentHangup',
    durationSeconds: 60,
    customerLeg: {id: CALL_ID, state: 'ended'},
    appLegs: [buildAppLeg({state: 'ended'})],
    recordingState: 'processing',
    recordingSpans: [span],
    visits: [
      buildCallVisit({enqueuedAt: span.startedAt, outcome: 'answered', waitSeconds: 0, handling}),
    ],
    ...overrides,
  });
}

export function buildQueueEntry(overrides: Partial<QueueEntry> = {}): QueueEntry {
  return {
    id: CALL_ID,
    ...QUEUE,
    ...CONTACT,
    ...QUEUE_POSITION,
    isFirstCall: true,
    requiredSkills: [],
    excludedAgentIds: [],
    state: 'waiting',
    ringingAgentName: null,
    ...overrides,
  };
}

export function buildCallback(overrides: Partial<Callback> = {}): Callback {
  const {kind = 'queue', queueId = QUEUE.queueId, contactPhone = CONTACT.contactPhone} = overrides;
  return {
    id: getCallbackId(kind, queueId ?? overrides.ownerId ?? AGENT.agentId, contactPhone),
    kind,
    state: 'pending',
    ...QUEUE,
    ...CONTACT,
    numberId: 'london',
    sourceCallId: CALL_ID,
    requestedAt: TEST_TIME,
    dueAt: null,
    waitingCallId: null,
    ownerId: null,
    ownerName: null,
    claimedBy: null,
    claimedByName: null,
    attemptCount: 0,
    closedAt: null,
    ...overrides,
  };
}

export function buildVoicemail(overrides: Partial<Voicemail> = {}): Voicemail {
  return {
    id: CALL_ID,
    ...CONTACT,
    ...QUEUE,
    numberId: 'london',
    userId: null,
    participantIds: [AGENT.agentId],
    recording: {id: 'recording-1', startedAt: TEST_TIME, durationMs: 8000, waveform: [0.2, 0.6]},
    transcriptText: 'Please call me back about my invoice.',
    isAfterHours: false,
    receivedAt: TEST_TIME,
    isHandled: false,
    handledBy: null,
    ...overrides,
  };
}

export function buildIvrNode(overrides: Partial<IvrNode> = {}): IvrNode {
  return {
    id: 'root',
    name: 'Main menu',
    prompt: 'For support, press 1.',
    options: [{digit: '1', target: {type: 'queue', id: QUEUE.queueId}}],
    timeoutTarget: null,
    ...overrides,
  };
}

export function buildIvrTree(rootNode = buildIvrNode(), ...otherNodes: IvrNode[]): IvrTree {
  return {rootNodeId: rootNode.id, nodes: [rootNode, ...otherNodes]};
}

/** A menu whose draft is published. Store buildIvrVersion(menu) beside it. */
export function buildIvrMenu(overrides: Partial<IvrMenu> = {}): IvrMenu {
  return {
    id: 'main',
    name: 'Main menu',
    draft: buildIvrTree(),
    revision: 1,
    publishedRevision: overrides.revision ?? 1,
    createdAt: TEST_TIME,
    updatedAt: TEST_TIME,
    ...overrides,
  };
}

export function buildIvrVersion({id, revision, draft, updatedAt} = buildIvrMenu()): IvrVersion {
  const versionId = getIvrVersionId(id, revision);
  return {id: versionId, menuId: id, revision, tree: draft, publishedAt: updatedAt};
}
