import type {WriteBatch} from 'firebase-admin/firestore';

import type {Call} from '@domain';

import type {WorkspaceContext} from '../server/context';

export interface CallChange {
  /** Null in the commit that creates the call. */
  previous: Call | null;
  next: Call;
}

/** Lets a feature follow calls without a trigger. Register it as ServerFeature.callObserver. */
export interface CallObserver {
  /**
   * Adds writes that commit atomically with the change, so each change is counted exactly once.
   * Runs again with a new batch after a conflict. It delays the call and a rejection fails the
   * commit, so it should not read, and should use set with merge instead of update.
   */
  addWrites?(
    context: WorkspaceContext,
    change: CallChange,
    batch: WriteBatch,
  ): void | Promise<void>;
  /**
   * Runs at most once per committed change, beside routing and the carrier commands. A rejection is
   * logged. The request's response waits for it, so slow work belongs in a timer.
   */
  afterCommit?(context: WorkspaceContext, change: CallChange): Promise<void>;
}
