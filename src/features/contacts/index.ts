import type {AppFeature} from '@core/registry';

export {ContactListRow} from './components/ContactListRow';
export {ContactPicker, MultiContactPicker} from './components/ContactPicker';
export {useContactByPhone} from './hooks/useContactByPhone';
export {useContactTags} from './hooks/useContactTags';

export type ContactsRoutes = {
  Contacts: {tag?: string} | undefined;
  ContactDetail: {contactId: string};
  /** Without contactId it creates a contact, with phone filled in. */
  ContactEditor: {contactId?: string; phone?: string};
};

export const contactsFeature: AppFeature<ContactsRoutes> = {};
