import type {AppFeature} from '@core/registry';

export type QueuesRoutes = {Queues: undefined; QueueEditor: {queueId?: string}};

export const queuesFeature: AppFeature<QueuesRoutes> = {};
