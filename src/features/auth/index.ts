import type {AppFeature} from '@core/registry';

import {AuthBackground} from './components/AuthBackground';
import {SignInScreen} from './screens/SignInScreen';
import {WorkspacePickerScreen} from './screens/WorkspacePickerScreen';

export {AuthLayout} from './components/AuthLayout';
export {SignOutLink} from './components/SignOutLink';
export {SignOutRow} from './components/SignOutRow';
export {WorkspaceLoadingScreen} from './screens/WorkspaceLoadingScreen';

export type AuthRoutes = {
  SignIn: undefined;
  WorkspacePicker: undefined;
};

export const authFeature: AppFeature<AuthRoutes> = {
  screens: {
    SignIn: {component: SignInScreen, access: 'signedOut'},
    WorkspacePicker: {
      component: WorkspacePickerScreen,
      access: 'signedIn',
      settingsRow: {
        section: 'account',
        labelKey: 'auth.workspaces.switchTitle',
        icon: 'swap-horizontal',
        tone: 'accent',
      },
    },
  },
  slots: {background: AuthBackground},
};
