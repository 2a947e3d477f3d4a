import {useTranslation} from 'react-i18next';

import {type Call} from '@domain';
import {
  CallingBlockBanner,
  useStartCall,
  useUsableCallerId,
  ViewContactButton,
} from '@features/call';
import {Button, Row} from '@shared/components';

export function CustomerActions({call}: {call: Call}) {
  const {t} = useTranslation();
  const {placeCall, isPending, isBlocked} = useStartCall();
  const {customerPhone} = call;
  const callerIdNumberId = useUsableCallerId(call.callerIdNumberId);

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
          onPress={() => placeCall(customerPhone, callerIdNumberId)}
        />
        <ViewContactButton contactId={call.contactId} />
      </Row>
      {isBlocked && <CallingBlockBanner />}
    </>
  );
}
