import type {AppFeature} from '@core/registry';

import {DeleteAccountScreen} from './screens/DeleteAccountScreen';
import {SignInMethodsScreen} from './screens/SignInMethodsScreen';

export type AccountsRoutes = {
  SignInMethods: undefined;
  DeleteAccount: undefined;
};

export const accountsFeature: AppFeature<AccountsRoutes> = {
  screens: {
    SignInMethods: {
      component: SignInMethodsScreen,
      access: 'signedIn',
      settingsRow: {
        section: 'account',
        labelKey: 'accounts.methods.title',
        icon: 'shield-key-outline',
        tone: 'success',
      },
    },
    DeleteAccount: {component: DeleteAccountScreen, access: 'signedIn'},
  },
};
