import type {AppFeature} from '@core/registry';

import {ContactImportScreen} from './screens/ContactImportScreen';

export type ContactImportRoutes = {ContactImport: undefined};

export const contactImportFeature: AppFeature<ContactImportRoutes> = {
  screens: {ContactImport: {component: ContactImportScreen, access: 'admin'}},
};
