import type {AppFeature} from '@core/registry';

import {SettingsTab} from './screens/SettingsTab';

export type SettingsRoutes = {};

export const settingsFeature: AppFeature<SettingsRoutes> = {
  tabRoots: {Settings: SettingsTab},
};
