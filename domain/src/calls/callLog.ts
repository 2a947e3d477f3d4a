import type {EpochMs} from '../common';
import type {MonitorMode} from './callLeg';
import type {CallEndReason} from './callPhase';

export type CallLogDetails =
  | {
      type:
        | 'received'
        | 'afterHours'
        | 'dialed'
        | 'callbackOffered'
        | 'callbackAccepted'
        | 'callbackDeclined'
        | 'overflowed'
        | 'voicemailStarted'
        | 'held'
        | 'resumed'
        | 'recordingPaused'
        | 'recordingResumed'
        | 'mediaLost'
        | 'mediaRestored';
    }
  | {type: 'menuEntered'; menuId: string; nodeName: string}
  | {type: 'digitPressed'; digit: string; isValid: boolean}
  | {type: 'menuTimedOut'; nodeName: string}
  | {type: 'queued' | 'requeued'; queueName: string}
  | {type: 'rang' | 'declined' | 'ringTimedOut' | 'answered'; agentName: string}
  | {type: 'transferred'; agentName: string; targetName: string}
  | {type: 'monitored'; supervisorName: string; mode: MonitorMode}
  | {type: 'ended'; reason: CallEndReason};

/** One step of Call.callEvents. */
export type CallLogEntry = CallLogDetails & {at: EpochMs};
