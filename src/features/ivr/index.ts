import type {AppFeature} from '@core/registry';

export type IvrRoutes = {};

export const ivrFeature: AppFeature<IvrRoutes> = {};
