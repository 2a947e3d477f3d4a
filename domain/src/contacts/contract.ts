import type {Contact} from './contact';

export const contactCommands = {};

export type ContactErrorCode = never;

export interface ContactCollections {
  contacts: Contact;
}
