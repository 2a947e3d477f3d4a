import {z} from 'zod';

import {epochMsSchema, idSchema} from '@domain';

export const timerSchema = z.object({
  /** A key of some feature's timerHandlers. */
  name: z.string(),
  workspaceId: idSchema,
  /** The document that stores the deadline. */
  documentId: idSchema,
  runAt: epochMsSchema,
  workload: z.enum(['live', 'bulk']),
});
export type Timer = z.infer<typeof timerSchema>;

export const TIMER_FUNCTION_NAMES = {live: 'runTimer', bulk: 'runBulkTimer'} as const;

/**
 * A timer may run late, twice or never, and cannot be cancelled. Commit the deadline first, re-read
 * it in the handler, and recover overdue deadlines in the feature's reconcileState.
 */
export interface TimerScheduler {
  scheduleTimer(timer: Timer): Promise<void>;
}
