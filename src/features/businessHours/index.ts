import type {AppFeature} from '@core/registry';

export type BusinessHoursRoutes = {
  BusinessHours: undefined;
  BusinessHoursEditor: {numberId: string};
};

export const businessHoursFeature: AppFeature<BusinessHoursRoutes> = {};
