import {useTranslation} from 'react-i18next';

import {SECOND_MS, WRAP_UP_TIMEOUT_MS, type Call, type CallHandling, type EpochMs} from '@domain';
import {Avatar, Card, CardHeader, Countdown, ProgressRing} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDuration, joinDetails} from '@shared/utils';

import {getCustomerName} from '../getCustomerName';

const WARNING_THRESHOLD_MS = 20 * SECOND_MS;

function CountdownRing({deadline}: {deadline: EpochMs}) {
  const {t} = useTranslation();
  const remainingMs = deadline - useNow(SECOND_MS);
  return (
    <ProgressRing
      label={t('call.wrapUp.timeLeft')}
      progress={remainingMs / WRAP_UP_TIMEOUT_MS}
      tone={remainingMs > WARNING_THRESHOLD_MS ? 'primary' : 'warning'}>
      <Countdown until={deadline} />
    </ProgressRing>
  );
}

export function WrapUpSummary({call, handling}: {call: Call; handling: CallHandling | undefined}) {
  const {t} = useTranslation();
  const direction = t(`call.directions.${call.direction}`);
  // After a transfer, call.queueName is the target queue.
  const queueName = call.visits.find(visit => visit.handling === handling)?.queueName;
  return (
    <Card>
      <CardHeader
        leading={<Avatar name={call.contactName} />}
        title={getCustomerName(call)}
        subtitle={joinDetails(direction, queueName, formatDuration(handling?.talkSeconds))}
        trailing={
          handling?.wrapUpDeadline ? <CountdownRing deadline={handling.wrapUpDeadline} /> : null
        }
      />
    </Card>
  );
}
