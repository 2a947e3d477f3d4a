import type {AppFeature} from '@core/registry';

export type CallbacksRoutes = {};

export const callbacksFeature: AppFeature<CallbacksRoutes> = {};
