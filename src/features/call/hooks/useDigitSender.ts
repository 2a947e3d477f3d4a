import {useRef, useState} from 'react';

import {useSendCommand} from '@core/data';
import {useToast} from '@shared/components';

/** Sends each digit after the previous one, since parallel requests could arrive out of order. */
export function useDigitSender(callId: string) {
  const sendCommand = useSendCommand();
  const {showError} = useToast();
  const [digits, setDigits] = useState('');
  const lastRequest = useRef(Promise.resolve());

  function sendDigit(digit: string) {
    setDigits(current => current + digit);
    lastRequest.current = lastRequest.current
      .then(() => sendCommand('sendCallDigits', {callId, digits: digit}))
      .catch(showError);
  }

  return {digits, sendDigit};
}
