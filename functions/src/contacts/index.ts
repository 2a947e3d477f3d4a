import type {ServerFeature} from '../server';
import {createContact, deleteContact, updateContact} from './editContact';
import {getPhoneTimezone} from './getPhoneTimezone';
import {setPhoneRestriction} from './setPhoneRestriction';
import {upsertContacts} from './upsertContacts';

export {loadContactFields} from './contactLookup';
export {upsertContacts};

export const contactFeature: ServerFeature = {
  commandHandlers: {
    createContact,
    updateContact,
    deleteContact,
    setPhoneRestriction,
    getPhoneTimezone,
    importContacts: (context, {rows}) => upsertContacts(context, rows),
  },
};
