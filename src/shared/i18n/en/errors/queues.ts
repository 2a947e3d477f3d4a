import type {QueueErrorCode} from '@domain';

export const queueErrors: Record<QueueErrorCode, string> = {
  queueLimitReached: 'You can have up to {{limit, number}} queues. Delete one first.',
  queueNameTaken: 'Another queue already has this name.',
  queueOverflowsToItself: 'A queue can’t overflow into itself. Choose somewhere else.',
  queueHasCallers: 'Callers are waiting in this queue. Delete it once they’ve been answered.',
  queueHasCallbacks: 'This queue still has callbacks to make. Finish or cancel them first.',
};
