import {useTranslation} from 'react-i18next';

import {usePhoneNumbers} from '@core/workspace';
import {canPlaceCalls, type Call} from '@domain';
import {CallingBlockBanner, ViewContactButton, useStartCall} from '@features/call';
import {Button, Row} from '@shared/components';

export function CustomerActions({call}: {call: Call}) {
  const {t} = useTranslation();
  const {placeCall, isPending, callingBlock} = useStartCall();
  const {customerPhone, callerIdNumberId} = call;
  // A number that has since been released leaves the choice of caller ID to the server.
  const callerId = usePhoneNumbers()
    .data?.filter(canPlaceCalls)
    .find(({id}) => id === callerIdNumberId);
  const isBlocked = callingBlock !== null && !isPending;

  if (customerPhone === null || call.endedAt === null) {
    return null;
  }
  return (
    <>
      <Row gap="sm">
        <Button
          size="small"
          variant="tinted"
          icon="phone"
          label={t(call.direction === 'inbound' ? 'callDetail.callBack' : 'callDetail.callAgain')}
          isLoading={isPending}
          isDisabled={isBlocked}
          onPress={() => placeCall(customerPhone, callerId?.id)}
        />
        <ViewContactButton contactId={call.contactId} />
      </Row>
      {isBlocked && <CallingBlockBanner />}
    </>
  );
}
