import type {AppFeature} from '@core/registry';

import {AppearanceScreen} from './screens/AppearanceScreen';
import {AudioSettingsScreen} from './screens/AudioSettingsScreen';
import {DiagnosticsScreen} from './screens/DiagnosticsScreen';
import {NotificationSettingsScreen} from './screens/NotificationSettingsScreen';
import {SettingsTab} from './screens/SettingsTab';

export type SettingsRoutes = {
  AudioSettings: undefined;
  NotificationSettings: undefined;
  Appearance: undefined;
  Diagnostics: undefined;
};

export const settingsFeature: AppFeature<SettingsRoutes> = {
  tabRoots: {Settings: SettingsTab},
  screens: {
    AudioSettings: {
      component: AudioSettingsScreen,
      access: 'agent',
      settingsRow: {
        section: 'device',
        labelKey: 'settings.audio.title',
        icon: 'headphones',
        tone: 'primary',
      },
    },
    NotificationSettings: {
      component: NotificationSettingsScreen,
      access: 'agent',
      settingsRow: {
        section: 'device',
        labelKey: 'settings.notifications.title',
        icon: 'bell-outline',
        tone: 'warning',
      },
    },
    Appearance: {
      component: AppearanceScreen,
      access: 'agent',
      settingsRow: {
        section: 'device',
        labelKey: 'settings.appearance.title',
        icon: 'theme-light-dark',
        tone: 'accent',
      },
    },
    Diagnostics: {
      component: DiagnosticsScreen,
      access: 'agent',
      settingsRow: {
        section: 'device',
        labelKey: 'settings.diagnostics.title',
        icon: 'pulse',
        tone: 'neutral',
      },
    },
  },
};
