import type {AppFeature} from '@core/registry';

export type MonitorRoutes = {};

export const monitorFeature: AppFeature<MonitorRoutes> = {};
