import type {EpochMs} from '../common';

/** Written by the agent under getWrapUpId. A trigger applies it to the call. */
export interface WrapUp {
  callId: string;
  agentId: string;
  /** The id of one of the workspace's dispositions. */
  disposition: string;
  note: string;
  /** Schedules a callback that belongs to the agent. */
  callbackAt: EpochMs | null;
  /** A Firestore server timestamp. */
  savedAt: {toMillis(): EpochMs};
}

export function getWrapUpId(callId: string, agentId: string): string {
  return `${callId}_${agentId}`;
}
