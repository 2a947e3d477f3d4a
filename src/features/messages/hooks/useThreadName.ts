import {formatPhone, getContactName, type MessageThread} from '@domain';
import {useContactByPhone} from '@features/contacts';

/** Follows the contact's current name. The thread's copy is used until the contact has loaded. */
export function useThreadName(phone: string, thread: MessageThread | null | undefined) {
  const contact = useContactByPhone(phone).data;
  const name =
    contact === undefined ? (thread?.contactName ?? null) : contact && getContactName(contact);
  return {contact, name, title: name ?? formatPhone(phone)};
}
