import type {Queue} from './queue';

export const queueCommands = {};

export type QueueErrorCode = never;

export interface QueueCollections {
  queues: Queue;
}
