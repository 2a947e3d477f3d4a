import type {AppFeature} from '@core/registry';
import {TARGET_STYLES} from '@features/routeTargets';

import {IvrEditorScreen} from './screens/IvrEditorScreen';
import {IvrMenusScreen} from './screens/IvrMenusScreen';

export type IvrRoutes = {IvrMenus: undefined; IvrEditor: {menuId: string}};

export const ivrFeature: AppFeature<IvrRoutes> = {
  screens: {
    IvrMenus: {
      component: IvrMenusScreen,
      access: 'admin',
      settingsRow: {section: 'callHandling', labelKey: 'ivr.title', ...TARGET_STYLES.ivr},
    },
    IvrEditor: {component: IvrEditorScreen, access: 'admin'},
  },
};
