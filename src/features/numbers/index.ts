import type {AppFeature} from '@core/registry';

export type NumbersRoutes = {};

export const numbersFeature: AppFeature<NumbersRoutes> = {};
