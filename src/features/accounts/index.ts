import type {AppFeature} from '@core/registry';

export type AccountsRoutes = {};

export const accountsFeature: AppFeature<AccountsRoutes> = {};
