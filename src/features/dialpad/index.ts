import type {AppFeature} from '@core/registry';

export type DialpadRoutes = {};

export const dialpadFeature: AppFeature<DialpadRoutes> = {};
