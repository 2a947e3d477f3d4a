import type {ServerFeature} from '../server';
import {applyWrapUp} from './applyWrapUp';
import {callCommandHandlers} from './commandHandlers';
import {handleLegEvents} from './handleLegEvents';
import {addContactSummaryWrite} from './observers/addContactSummaryWrite';
import {addIvrCountWrites} from './observers/addIvrCountWrites';
import {reconcileCalls} from './recovery/reconcileCalls';
import {callTimerHandlers} from './recovery/timerHandlers';

export {assertParticipantOrSupervisor} from './assertParticipant';
export type {CallChange, CallObserver} from './CallObserver';
export {loadCallSetup} from './callSetup';
export {dispatchCallEvent} from './dispatchCallEvent';
export {issueRecordingUrl} from './issueRecordingUrl';
export {abandonLead, connectLead, dialLead} from './outbound/leadCalls';
export {placeAgentCall} from './outbound/placeAgentCall';
export type {OutboundCallRequest} from './outbound/prepareOutboundCall';
export {endOrphanLeg, loadActiveLegs} from './recovery/activeLegs';
export {listLegRecordings} from './recovery/listLegRecordings';

export const callFeature: ServerFeature = {
  commandHandlers: callCommandHandlers,
  timerHandlers: callTimerHandlers,
  triggerHandlers: {wrapUpWritten: applyWrapUp},
  handleTelephonyEvents: handleLegEvents,
  reconcileState: reconcileCalls,
  callObserver: {
    addWrites(context, change, batch) {
      addIvrCountWrites(context, change, batch);
      return addContactSummaryWrite(context, change, batch);
    },
  },
};
