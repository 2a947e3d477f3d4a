import type {AppFeature} from '@core/registry';

export type KeywordsRoutes = {};

export const keywordsFeature: AppFeature<KeywordsRoutes> = {};
