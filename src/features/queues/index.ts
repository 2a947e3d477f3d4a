import type {AppFeature} from '@core/registry';

export type QueuesRoutes = {};

export const queuesFeature: AppFeature<QueuesRoutes> = {};
