import {getLookup} from './callConfig';
import type {CallEventOf} from './callEvent';
import {PROMPT_TEXTS} from './promptTexts';
import {routeToTarget, runIvrAction} from './routeToTarget';
import {endCallAfterMessage, startVoicemail} from './termination';
import {appendLogEntry, issueCommand, type Draft} from './transition';
import {isWithinBusinessHours} from '../../businessHours';
import {stepIvr} from '../../ivr/stepIvr';

export function startInboundCall(draft: Draft, {number}: CallEventOf<'inboundStarted'>): void {
  const {call, now} = draft;
  if (call.phase.name !== 'starting') {
    return;
  }
  appendLogEntry(draft, {type: 'received'});
  issueCommand(draft, 'answerLeg', {legId: call.customerLeg.id});
  call.customerLeg.state = 'connected';

  const {assignedTo, businessHours} = number;
  if (!assignedTo) {
    return endCallAfterMessage(draft, PROMPT_TEXTS.unassignedNumber, 'unassignedNumber');
  }
  if (businessHours && !isWithinBusinessHours(businessHours, now, call.policy.timezone)) {
    call.isAfterHours = true;
    appendLogEntry(draft, {type: 'afterHours'});
    return routeToTarget(draft, businessHours.closedTarget, 'initial');
  }
  routeToTarget(draft, assignedTo, 'initial');
}

export function handleIvrInput(draft: Draft, digit: string | null): void {
  const {phase, menuPath} = draft.call;
  if (phase.name !== 'ivr') {
    return;
  }
  const version = getLookup(draft.config, 'ivrVersions', phase.versionId);
  if (!version) {
    return startVoicemail(draft);
  }
  const {node, result, action} = stepIvr(version.tree, phase.position, digit);
  const selection = {menuId: version.menuId, nodeId: node.id, nodeName: node.name};
  if (digit !== null) {
    appendLogEntry(draft, {type: 'digitPressed', digit, isValid: result === 'selected'});
  }
  if (result === 'selected') {
    menuPath.push({...selection, digit});
  } else if (result === 'timedOut') {
    menuPath.push({...selection, digit: null});
    appendLogEntry(draft, {type: 'menuTimedOut', nodeName: node.name});
  }
  runIvrAction(draft, version, action);
}
