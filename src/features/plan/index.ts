import type {AppFeature} from '@core/registry';

import {PlanScreen} from './screens/PlanScreen';

export {UsageMeter, UsageMeterSkeleton} from './components/UsageMeter';

export type PlanRoutes = {Plan: undefined};

export const planFeature: AppFeature<PlanRoutes> = {
  screens: {
    Plan: {
      component: PlanScreen,
      access: 'admin',
      settingsRow: {
        section: 'workspace',
        labelKey: 'plan.title',
        icon: 'star-four-points-outline',
        tone: 'warning',
      },
    },
  },
};
