import type {AppFeature} from '@core/registry';

export type IntegrationsRoutes = {};

export const integrationsFeature: AppFeature<IntegrationsRoutes> = {};
