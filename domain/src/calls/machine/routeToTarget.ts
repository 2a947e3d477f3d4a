import {compact, uniq} from 'es-toolkit';

import {getLookup} from './callConfig';
import {playPrompt} from './playback';
import {endCallAfterMessage, startVoicemail} from './termination';
import {appendLogEntry, type Draft} from './transition';
import {listRecentDeclines, openOffer, openVisit} from './visits';
import {DAY_MS, SECOND_MS} from '../../common';
import type {IvrVersion} from '../../ivr/ivrMenu';
import {startIvr, type IvrAction} from '../../ivr/stepIvr';
import type {RouteTarget} from '../../routing/routeTarget';
import {FIRST_ANNOUNCEMENT_DELAY_MS, MAX_HOP_COUNT, MAX_QUEUE_WAIT_MS} from '../calls.config';
import type {VisitOrigin} from '../callVisit';

/** Exceeds MAX_QUEUE_WAIT_MS, so a requeued caller sorts before everyone who waits. */
const REQUEUE_ORDER_OFFSET_MS = DAY_MS;

function enterQueue(
  draft: Draft,
  queueId: string,
  skill: string | null,
  origin: VisitOrigin,
): void {
  const {call, config, now} = draft;
  const queue = getLookup(config, 'queues', queueId);
  if (!queue) {
    return startVoicemail(draft);
  }
  const {name: queueName, serviceLevelSeconds} = queue;
  const offersCallback = queue.callbackEnabled && call.customerPhone !== null;
  const maxWaitAt = now + queue.maxWaitSeconds * SECOND_MS;
  openVisit(draft, {kind: 'queue', origin, queueId, queueName, skill, serviceLevelSeconds});
  call.queueId = queueId;
  call.queueName = queueName;
  call.directUserId = null;
  call.phase = {
    name: 'queued',
    queueId,
    queueName,
    enqueuedAt: now,
    orderedAt: origin === 'requeue' ? now - REQUEUE_ORDER_OFFSET_MS : now,
    priority: queue.priority,
    requiredSkills: uniq(compact([...queue.requiredSkills, skill])),
    declines: listRecentDeclines(draft),
    announceAt: now + FIRST_ANNOUNCEMENT_DELAY_MS,
    callbackOfferAt: offersCallback ? maxWaitAt : null,
    offeredCallbackId: null,
    overflowAt: offersCallback ? now + MAX_QUEUE_WAIT_MS : maxWaitAt,
    overflowTarget: queue.overflowTarget,
  };
  appendLogEntry(draft, {type: origin === 'requeue' ? 'requeued' : 'queued', queueName});
}

function ringUser(draft: Draft, userId: string, origin: VisitOrigin): void {
  const agent = getLookup(draft.config, 'idleAgents', userId);
  // A colleague's transfer names the user deliberately, so it rings them despite a decline.
  const hasDeclined =
    origin !== 'transfer' && listRecentDeclines(draft).some(({agentId}) => agentId === userId);
  draft.call.directUserId = userId;
  if (!agent || hasDeclined) {
    return startVoicemail(draft);
  }
  openVisit(draft, {kind: 'user', origin, userId});
  openOffer(draft, agent);
  draft.call.phase = {name: 'ringingUser'};
}

function enterMenu(draft: Draft, menuId: string): void {
  const version = getLookup(draft.config, 'publishedMenus', menuId);
  if (!version) {
    return startVoicemail(draft);
  }
  runIvrAction(draft, version, startIvr(version.tree));
}

export function runIvrAction(draft: Draft, version: IvrVersion, action: IvrAction): void {
  const {call} = draft;
  if (action.type === 'exit') {
    return routeToTarget(draft, action.target, call.visits.length > 0 ? 'overflow' : 'initial');
  }
  const {node, position} = action;
  if (position.failureCount === 0) {
    call.hopCount += 1;
    appendLogEntry(draft, {type: 'menuEntered', menuId: version.menuId, nodeName: node.name});
  }
  if (call.hopCount > MAX_HOP_COUNT) {
    return startVoicemail(draft);
  }
  call.phase = {name: 'ivr', versionId: version.id, position};
  playPrompt(draft, 'ivr', node.prompt);
}

/** A target that no longer exists or cannot take the call leads to voicemail. */
export function routeToTarget(draft: Draft, target: RouteTarget, origin: VisitOrigin): void {
  draft.call.hopCount += 1;
  if (draft.call.hopCount > MAX_HOP_COUNT) {
    return startVoicemail(draft);
  }
  switch (target.type) {
    case 'ivr':
      return enterMenu(draft, target.id);
    case 'queue':
      return enterQueue(draft, target.id, target.skill ?? null, origin);
    case 'user':
      return ringUser(draft, target.id, origin);
    case 'voicemail':
      return startVoicemail(draft);
    case 'message':
      return endCallAfterMessage(draft, target.text, 'message');
  }
}

/** Returns the caller to the front of their latest queue, or to voicemail if they had none. */
export function requeueCaller(draft: Draft): void {
  const {queueId, visits} = draft.call;
  if (queueId === null) {
    return startVoicemail(draft);
  }
  const skill = visits.filter(visit => visit.queueId === queueId).at(-1)?.skill;
  routeToTarget(draft, {type: 'queue', id: queueId, skill}, 'requeue');
}
