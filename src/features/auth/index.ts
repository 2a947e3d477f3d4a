import type {AppFeature} from '@core/registry';

import type {AddressType} from './components/AddressForm';
import {AuthBackground} from './components/AuthBackground';
import {CodeSignInScreen} from './screens/CodeSignInScreen';
import {ResetPasswordScreen} from './screens/ResetPasswordScreen';
import {SignInScreen} from './screens/SignInScreen';
import {SignUpScreen} from './screens/SignUpScreen';
import {SsoSignInScreen} from './screens/SsoSignInScreen';
import {WorkspacePickerScreen} from './screens/WorkspacePickerScreen';

export {AddressForm} from './components/AddressForm';
export {AuthLayout} from './components/AuthLayout';
export {CodeForm} from './components/CodeForm';
export {SignOutLink} from './components/SignOutLink';
export {SignOutRow} from './components/SignOutRow';
export {useCodeRequest} from './hooks/useCodeRequest';
export {useCodeSignIn} from './hooks/useCodeSignIn';
export {useSignInForm} from './hooks/useSignInForm';
export {VerifyEmailScreen} from './screens/VerifyEmailScreen';
export {WorkspaceLoadingScreen} from './screens/WorkspaceLoadingScreen';
export {runAuthRequest} from './services/runAuthRequest';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: {email: string};
  ResetPassword: {email: string};
  SsoSignIn: {email: string};
  CodeSignIn: {addressType: AddressType; address: string};
  WorkspacePicker: undefined;
};

export const authFeature: AppFeature<AuthRoutes> = {
  screens: {
    SignIn: {component: SignInScreen, access: 'signedOut'},
    SignUp: {component: SignUpScreen, access: 'signedOut'},
    ResetPassword: {component: ResetPasswordScreen, access: 'signedOut'},
    SsoSignIn: {component: SsoSignInScreen, access: 'signedOut'},
    CodeSignIn: {component: CodeSignInScreen, access: 'signedOut'},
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
