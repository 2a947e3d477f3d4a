import type {AppFeature} from '@core/registry';

export type QueueBoardRoutes = {};

export const queueBoardFeature: AppFeature<QueueBoardRoutes> = {};
