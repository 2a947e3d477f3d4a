import type {AppFeature} from '@core/registry';

import {ContactImportScreen} from './screens/ContactImportScreen';

export type ContactImportRoutes = {
  /** The lead list editor suggests leadListTag, and gets the import's tag back at the end. */
  ContactImport: {leadListTag: string} | undefined;
};

export const contactImportFeature: AppFeature<ContactImportRoutes> = {
  screens: {ContactImport: {component: ContactImportScreen, access: 'admin'}},
};
