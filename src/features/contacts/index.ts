import type {AppFeature} from '@core/registry';

export type ContactsRoutes = {};

export const contactsFeature: AppFeature<ContactsRoutes> = {};
