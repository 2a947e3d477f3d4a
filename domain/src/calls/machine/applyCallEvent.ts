import {cloneDeep} from 'es-toolkit';

import {
  changeHold,
  changeRecordingPause,
  hangUpAgent,
  sendDigits,
  transferCall,
} from './agentControls';
import type {CallConfig} from './callConfig';
import type {CallEvent} from './callEvent';
import {expireDeadlines} from './deadlines';
import {deriveCallFields} from './deriveCallFields';
import {startInboundCall} from './inbound';
import {issueMediaCommands} from './issueMediaCommands';
import {abandonLead, connectLead} from './leads';
import {handleLegEvent} from './legEvents';
import {changeMonitorMode, startMonitoring, stopMonitoring} from './monitoring';
import {acceptOffer, declineOffer, offerToMatchedAgent} from './offers';
import {startOutboundCall} from './outbound';
import {storeListedRecordings} from './recording';
import {removeMember} from './removeMember';
import type {CallTransition, Draft} from './transition';
import {saveWrapUp} from './wrapUps';
import type {Call} from '../call';

function handleEvent(draft: Draft, event: CallEvent): void {
  switch (event.type) {
    case 'inboundStarted':
      return startInboundCall(draft, event);
    case 'outboundStarted':
      return startOutboundCall(draft, event);
    case 'agentMatched':
      return offerToMatchedAgent(draft, event.userId);
    case 'offerAccepted':
      return acceptOffer(draft, event);
    case 'offerDeclined':
      declineOffer(draft, event);
      // Queue deadlines that elapsed during the ring must apply before the next agent rings.
      return expireDeadlines(draft);
    case 'holdChanged':
      return changeHold(draft, event);
    case 'digitsSent':
      return sendDigits(draft, event);
    case 'recordingPauseChanged':
      return changeRecordingPause(draft, event);
    case 'transferRequested':
      return transferCall(draft, event);
    case 'agentHungUp':
      return hangUpAgent(draft, event.userId);
    case 'wrapUpSaved':
      return saveWrapUp(draft, event);
    case 'monitoringStarted':
      return startMonitoring(draft, event);
    case 'monitorModeChanged':
      return changeMonitorMode(draft, event);
    case 'monitoringStopped':
      return stopMonitoring(draft, event.userId);
    case 'memberRemoved':
      return removeMember(draft, event.userId);
    case 'leadMatched':
      return connectLead(draft, event);
    case 'leadAbandoned':
      return abandonLead(draft);
    case 'recordingsListed':
      return storeListedRecordings(draft, event);
    case 'deadlineReached':
      return expireDeadlines(draft);
    default:
      return handleLegEvent(draft, event);
  }
}

/**
 * The call state machine. A stale or duplicate event returns an equal call and no commands. Throws
 * CommandError for a refused member action, and MissingLookupError if config lacks a needed value.
 */
export function applyCallEvent(call: Call, event: CallEvent, config: CallConfig): CallTransition {
  const {now} = config;
  const draft: Draft = {call: cloneDeep(call), commands: [], callbackActions: [], config, now};
  handleEvent(draft, event);
  issueMediaCommands(draft, call);

  const endedLegId = event.type === 'leg.ended' ? event.legId : null;
  return {
    call: deriveCallFields(draft.call),
    commands: draft.commands.filter(({params}) => params.legId !== endedLegId),
    callbackActions: draft.callbackActions,
  };
}
