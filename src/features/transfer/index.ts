import type {AppFeature} from '@core/registry';

export type TransferRoutes = {};

export const transferFeature: AppFeature<TransferRoutes> = {};
