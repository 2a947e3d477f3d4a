import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAsyncAction} from '@core/data';
import {useCopyText, useServices} from '@core/services';
import {useWorkspaceSettings} from '@core/workspace';
import {useStartCall} from '@features/call';
import {useToast} from '@shared/components';

import {useCallerId} from './useCallerId';
import {useDestination} from './useDestination';
import {appendDigit, readPastedText} from '../services/dialInput';

export function useDialpad(initialPhone = '') {
  const {t} = useTranslation();
  const toast = useToast();
  const copyText = useCopyText();
  const {device} = useServices();
  const {defaultCountry} = useWorkspaceSettings();
  const {placeCall, isBlocked: isCallingBlocked, isPending} = useStartCall();
  const [input, setInput] = useState(initialPhone);
  // An incomplete number is an error only once Call has been pressed for it.
  const [rejectedInput, setRejectedInput] = useState<string | null>(null);
  const destination = useDestination(input);
  const callerId = useCallerId(destination.country);

  const {execute: openPhoneDialer} = useAsyncAction(() => device.openPhoneDialer(input));
  const {execute: pasteNumber} = useAsyncAction(async () => {
    const pastedInput = readPastedText(await device.readClipboardText(), defaultCountry);
    if (pastedInput) {
      setInput(pastedInput);
    } else {
      toast.showInfo(t('dialpad.nothingToPaste'));
    }
  });

  async function callNumber() {
    if (destination.isEmergency) {
      await openPhoneDialer();
    } else if (destination.phone) {
      await placeCall(destination.phone, callerId.selectedNumber?.id);
    } else {
      setRejectedInput(input);
    }
  }

  const isBlocked = isCallingBlocked || destination.block !== null || callerId.hasNoNumber;
  return {
    destination,
    callerId,
    isCallingBlocked,
    isEmpty: input === '',
    isRejected: input === rejectedInput,
    isCalling: isPending,
    canCall: destination.isEmergency || (input !== '' && !isBlocked),
    addDigit: (digit: string) => setInput(current => appendDigit(current, digit)),
    deleteDigit: () => setInput(current => current.slice(0, -1)),
    clearNumber: () => setInput(''),
    setInput,
    pasteNumber,
    copyNumber: () => copyText(destination.phone ?? input),
    callNumber,
  };
}

export type DialpadState = ReturnType<typeof useDialpad>;
