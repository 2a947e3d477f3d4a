import type {QueryResult} from '@core/data';
import {usePhoneNumbers} from '@core/workspace';
import {canSendMessages, type PhoneNumber} from '@domain';

export function useSmsSenders(): QueryResult<PhoneNumber[]> {
  const phoneNumbers = usePhoneNumbers();
  return {...phoneNumbers, data: phoneNumbers.data?.filter(canSendMessages)};
}
