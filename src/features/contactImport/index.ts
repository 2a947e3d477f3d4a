import type {AppFeature} from '@core/registry';

export type ContactImportRoutes = {};

export const contactImportFeature: AppFeature<ContactImportRoutes> = {};
