import type {ServerFeature} from '../server';
import {analysisObserver, recoverAnalyses} from './analysisRequests';
import {runAnalysis} from './runAnalysis';
import {setCallFlagged} from './setCallFlagged';

export const reviewFeature: ServerFeature = {
  commandHandlers: {setCallFlagged},
  timerHandlers: {runAnalysis},
  reconcileState: recoverAnalyses,
  callObserver: analysisObserver,
};
