import type {AppFeature} from '@core/registry';

import {SetupHome} from './components/SetupHome';
import {SetupReminderBar} from './components/SetupReminderBar';
import {SetupChecklistScreen} from './screens/SetupChecklistScreen';

export type OnboardingRoutes = {SetupChecklist: undefined};

export const onboardingFeature: AppFeature<OnboardingRoutes> = {
  screens: {
    SetupChecklist: {
      component: SetupChecklistScreen,
      access: 'admin',
      settingsRow: {
        section: 'workspace',
        labelKey: 'onboarding.title',
        icon: 'format-list-checks',
        tone: 'success',
      },
    },
  },
  slots: {globalBanner: SetupReminderBar},
  homeOverride: SetupHome,
};
