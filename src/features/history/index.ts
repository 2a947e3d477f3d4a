import type {AppFeature} from '@core/registry';

export type HistoryRoutes = {};

export const historyFeature: AppFeature<HistoryRoutes> = {};
