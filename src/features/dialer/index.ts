import type {AppFeature} from '@core/registry';

export type DialerRoutes = {};

export const dialerFeature: AppFeature<DialerRoutes> = {};
