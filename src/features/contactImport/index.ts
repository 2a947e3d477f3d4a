import type {AppFeature} from '@core/registry';

export type ContactImportRoutes = {ContactImport: undefined};

export const contactImportFeature: AppFeature<ContactImportRoutes> = {};
