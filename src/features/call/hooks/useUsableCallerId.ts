import {usePhoneNumbers} from '@core/workspace';
import {canPlaceCalls} from '@domain';

/** Returns numberId if that number can still place calls. Null leaves the choice to the server. */
export function useUsableCallerId(numberId: string | null): string | null {
  const number = usePhoneNumbers().data?.find(({id}) => id === numberId);
  return number && canPlaceCalls(number) ? number.id : null;
}
