import {useSendCommand} from '@core/data';
import type {CodeAnswer} from '@domain';

import {useCodeRequest} from './useCodeRequest';
import {useFinishSignIn} from './useFinishSignIn';
import type {AddressType} from '../components/AddressForm';

export function useCodeSignIn(addressType: AddressType) {
  const sendCommand = useSendCommand();
  const finishSignIn = useFinishSignIn();
  const codeRequest = useCodeRequest(address =>
    addressType === 'email'
      ? sendCommand('sendEmailCode', {email: address})
      : sendCommand('sendSmsCode', {phone: address}),
  );
  return {
    ...codeRequest,
    submitCode: (answer: CodeAnswer) => finishSignIn('finishCodeSignIn', answer),
  };
}
