import type {AppFeature} from '@core/registry';

export type CallDetailRoutes = {};

export const callDetailFeature: AppFeature<CallDetailRoutes> = {};
