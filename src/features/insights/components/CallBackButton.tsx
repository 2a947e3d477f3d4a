import {useTranslation} from 'react-i18next';

import {useSendCommand} from '@core/data';
import {useCurrentUser, usePhoneNumbers} from '@core/workspace';
import {canPlaceCalls, getCallbackClaimBlock, type KpiRecord} from '@domain';
import {getCustomerName, useStartCall} from '@features/call';
import {useOpenCallbacks} from '@features/callbacks';
import {Button} from '@shared/components';
import {useGetNow} from '@shared/hooks';

export function CallBackButton({record, phone}: {record: KpiRecord; phone: string}) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const getNow = useGetNow();
  const sendCommand = useSendCommand();
  const {placeCall, startCall, callingBlock, isPending} = useStartCall();
  const {data: callbacks = []} = useOpenCallbacks();
  const {data: numbers = []} = usePhoneNumbers();

  /** Claims the customer's queue callback if they have one, so that this call also closes it. */
  function callCustomer() {
    const callbackId = callbacks
      .filter(({kind, contactPhone}) => kind === 'queue' && contactPhone === phone)
      .find(callback => getCallbackClaimBlock(callback, user, getNow()) === null)?.id;
    if (callbackId) {
      return startCall(input => sendCommand('claimCallback', {...input, callbackId}));
    }
    const calledNumber = numbers
      .filter(canPlaceCalls)
      .find(({id}) => id === record.callerIdNumberId);
    return placeCall(phone, calledNumber?.id);
  }

  return (
    <Button
      label={t('insights.calls.callBack')}
      aria-label={t('insights.calls.callBackName', {name: getCustomerName(record)})}
      size="small"
      variant="tinted"
      isLoading={isPending}
      isDisabled={callingBlock !== null}
      onPress={callCustomer}
    />
  );
}
