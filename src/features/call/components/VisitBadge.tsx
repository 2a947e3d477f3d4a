import {useTranslation} from 'react-i18next';

import type {CallVisit} from '@domain';
import {Badge, ElapsedTime} from '@shared/components';
import {joinDetails} from '@shared/utils';

/** "Support · waited 0:14" */
export function VisitBadge({visit: {origin, queueName, enqueuedAt}}: {visit: CallVisit}) {
  const {t} = useTranslation();
  const isTransfer = origin === 'transfer';
  const source = joinDetails(isTransfer && t('call.incoming.transfer'), queueName);
  const label = (
    <>
      {joinDetails(source || t('call.incoming.direct'), t('call.incoming.waited'))}{' '}
      <ElapsedTime since={enqueuedAt} />
    </>
  );
  return (
    <Badge tone="primary" icon={isTransfer ? 'phone-forward-outline' : 'headset'} label={label} />
  );
}
