import type {AppFeature} from '@core/registry';

import {CreateWorkspaceScreen} from './screens/CreateWorkspaceScreen';
import {DispositionsScreen} from './screens/DispositionsScreen';
import {WorkspaceSettingsScreen} from './screens/WorkspaceSettingsScreen';

export {InvitationBanner} from './components/InvitationBanner';
export {LeaveWorkspaceRow} from './components/LeaveWorkspaceRow';

export type WorkspaceRoutes = {
  CreateWorkspace: undefined;
  WorkspaceSettings: undefined;
  Dispositions: undefined;
};

export const workspaceFeature: AppFeature<WorkspaceRoutes> = {
  screens: {
    CreateWorkspace: {component: CreateWorkspaceScreen, access: 'signedIn', presentation: 'modal'},
    WorkspaceSettings: {
      component: WorkspaceSettingsScreen,
      access: 'admin',
      settingsRow: {
        section: 'workspace',
        labelKey: 'workspace.title',
        icon: 'domain',
        tone: 'primary',
      },
    },
    Dispositions: {
      component: DispositionsScreen,
      access: 'admin',
      settingsRow: {
        section: 'callHandling',
        labelKey: 'workspace.dispositions.title',
        icon: 'clipboard-check-outline',
        tone: 'success',
      },
    },
  },
};
