import {useDocument} from '@core/data';
import {useWorkspaceSettings} from '@core/workspace';
import {getDestinationBlock} from '@domain';
import {useContactByPhone} from '@features/contacts';

import {parseDialInput} from '../services/dialInput';
import {isEmergencyNumber} from '../services/isEmergencyNumber';

/** What is known about the typed number. The server checks block again when the call is placed. */
export function useDestination(input: string) {
  const {defaultCountry, blockedCountries} = useWorkspaceSettings();
  const dialInput = parseDialInput(input, defaultCountry);
  const {phone} = dialInput;
  const {data: contact = null, isLoading: isContactLoading} = useContactByPhone(phone);
  const {data: consent} = useDocument('phoneConsents', phone);
  const consentBlock = consent?.doNotCall ? ('doNotCall' as const) : null;

  return {
    ...dialInput,
    contact,
    isContactLoading,
    isEmergency: isEmergencyNumber(input, defaultCountry),
    block: phone ? (getDestinationBlock(phone, blockedCountries) ?? consentBlock) : null,
  };
}

export type Destination = ReturnType<typeof useDestination>;
