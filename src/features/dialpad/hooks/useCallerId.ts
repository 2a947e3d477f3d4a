import {useState} from 'react';

import {usePhoneNumbers, useWorkspaceSettings} from '@core/workspace';
import {canPlaceCalls, selectSenderNumber, type CountryCode} from '@domain';

/** The caller ID follows destinationCountry until the user chooses one. */
export function useCallerId(destinationCountry: CountryCode | null) {
  const {defaultNumberId} = useWorkspaceSettings();
  const {data: numbers} = usePhoneNumbers();
  const [chosenNumberId, chooseNumber] = useState<string | null>(null);
  const voiceNumbers = numbers?.filter(canPlaceCalls) ?? [];

  return {
    voiceNumbers,
    selectedNumber:
      voiceNumbers.find(({id}) => id === chosenNumberId) ??
      selectSenderNumber(voiceNumbers, 'voice', destinationCountry, defaultNumberId),
    chooseNumber,
    hasNoNumber: numbers !== undefined && voiceNumbers.length === 0,
    hasPendingNumber: numbers?.some(({state}) => state === 'pending') ?? false,
  };
}

export type CallerIdState = ReturnType<typeof useCallerId>;
