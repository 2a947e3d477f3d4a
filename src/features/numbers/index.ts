import type {AppFeature} from '@core/registry';

export type NumbersRoutes = {
  Numbers: undefined;
  BuyNumber: undefined;
  NumberDetail: {numberId: string};
};

export const numbersFeature: AppFeature<NumbersRoutes> = {};
