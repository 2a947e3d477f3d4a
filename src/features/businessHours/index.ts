import type {AppFeature} from '@core/registry';

import {BusinessHoursEditorScreen} from './screens/BusinessHoursEditorScreen';
import {BusinessHoursScreen} from './screens/BusinessHoursScreen';

export {ClosedNowRow} from './components/ClosedNowRow';
export {formatBusinessHours} from './formatBusinessHours';

export type BusinessHoursRoutes = {
  BusinessHours: undefined;
  BusinessHoursEditor: {numberId: string};
};

export const businessHoursFeature: AppFeature<BusinessHoursRoutes> = {
  screens: {
    BusinessHours: {
      component: BusinessHoursScreen,
      access: 'admin',
      settingsRow: {
        section: 'callHandling',
        labelKey: 'businessHours.title',
        icon: 'clock-outline',
        tone: 'success',
      },
    },
    BusinessHoursEditor: {
      component: BusinessHoursEditorScreen,
      access: 'admin',
      presentation: 'modal',
    },
  },
};
