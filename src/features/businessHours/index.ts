import type {AppFeature} from '@core/registry';

export type BusinessHoursRoutes = {};

export const businessHoursFeature: AppFeature<BusinessHoursRoutes> = {};
