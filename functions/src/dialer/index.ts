import type {ServerFeature} from '../server';
import {pauseDialing, renewDialerLeg, startAutoDialing, startPreviewDialing} from './agentCommands';
import {createDialerSession} from './createDialerSession';
import {dialerCallObserver} from './dialerCallObserver';
import {handleStandingLegEvents} from './handleStandingLegEvents';
import {deleteLeadList, saveLeadList} from './leadListCommands';
import {callLead, skipLead} from './previewCommands';
import {reconcileDialer} from './reconcileDialer';
import {DIALER_TIMER_NAME, runDialer} from './run/runDialer';
import {retrainSaleModel, TRAINING_TIMER_NAME} from './saleModel/storedModel';
import {
  deleteDialerSession,
  finishDialerSession,
  pauseDialerSession,
  updateDialerSession,
} from './sessionCommands';

export const dialerFeature: ServerFeature = {
  commandHandlers: {
    startPreviewDialing,
    startAutoDialing,
    renewDialerLeg,
    pauseDialing,
    callLead,
    skipLead,
    saveLeadList,
    deleteLeadList,
    createDialerSession,
    updateDialerSession,
    pauseDialerSession,
    finishDialerSession,
    deleteDialerSession,
  },
  timerHandlers: {[DIALER_TIMER_NAME]: runDialer, [TRAINING_TIMER_NAME]: retrainSaleModel},
  handleTelephonyEvents: handleStandingLegEvents,
  reconcileState: reconcileDialer,
  callObserver: dialerCallObserver,
};
