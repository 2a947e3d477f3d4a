import type {AppFeature} from '@core/registry';

import {ContactsButton} from './components/ContactsButton';
import {ContactDetailScreen} from './screens/ContactDetailScreen';
import {ContactEditorScreen} from './screens/ContactEditorScreen';
import {ContactsScreen} from './screens/ContactsScreen';

export {ContactListRow} from './components/ContactListRow';
export {ContactPicker, MultiContactPicker} from './components/ContactPicker';
export {TagPickerRow} from './components/TagPickerRow';
export {useContactByPhone} from './hooks/useContactByPhone';
export {useCustomerCalls} from './hooks/useCustomerCalls';
export {useLocalTimeText} from './hooks/useLocalTimeText';

export type ContactsRoutes = {
  Contacts: {tag?: string} | undefined;
  ContactDetail: {contactId: string};
  /** Without contactId it creates a contact, with phone filled in. */
  ContactEditor: {contactId?: string; phone?: string};
};

export const contactsFeature: AppFeature<ContactsRoutes> = {
  screens: {
    Contacts: {component: ContactsScreen, access: 'agent'},
    ContactDetail: {component: ContactDetailScreen, access: 'agent'},
    ContactEditor: {component: ContactEditorScreen, access: 'agent', presentation: 'modal'},
  },
  slots: {callsHeaderAction: ContactsButton},
};
