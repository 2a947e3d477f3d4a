import type {ServerFeature} from '../server';
import {createContact, deleteContact, updateContact} from './editContact';
import {setPhoneRestriction} from './setPhoneRestriction';
import {upsertContacts} from './upsertContacts';

export {upsertContacts};

export const contactFeature: ServerFeature = {
  commandHandlers: {
    createContact,
    updateContact,
    deleteContact,
    setPhoneRestriction,
    importContacts: (context, {rows}) => upsertContacts(context, rows),
  },
};
