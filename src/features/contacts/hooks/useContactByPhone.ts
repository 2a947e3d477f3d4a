import {useCollection, type QueryResult} from '@core/data';
import type {Contact} from '@domain';

/** data is null if no contact has the E.164 number. A null phone skips the query. */
export function useContactByPhone(phone: string | null): QueryResult<Contact | null> {
  const result = useCollection(
    'contacts',
    phone ? {where: [['phone', '==', phone]], limit: 1} : null,
  );
  return {...result, data: result.data && (result.data[0] ?? null)};
}
