import type {AppFeature} from '@core/registry';

import {TransferControl} from './components/TransferControl';

export type TransferRoutes = {};

export const transferFeature: AppFeature<TransferRoutes> = {
  slots: {callControl: TransferControl},
};
