import {useTranslation} from 'react-i18next';

import type {DialerSession, DialerStatus} from '@domain';
import {Card, Stat, StatRow} from '@shared/components';
import {formatCount} from '@shared/utils';

import {SessionProgress} from './SessionCard';

export function SessionCounters({session, status}: {session: DialerSession; status: DialerStatus}) {
  const {t} = useTranslation();
  const {dialed, connected, abandoned} = session.counters;
  const count = status.outsideHoursCount;
  return (
    <Card>
      <StatRow>
        <Stat value={formatCount(dialed)} label={t('dialer.progress.dialed')} />
        <Stat
          value={formatCount(connected)}
          label={t('dialer.progress.connected')}
          tone="success"
        />
        <Stat
          value={formatCount(abandoned)}
          label={t('dialer.progress.abandoned')}
          tone={abandoned > 0 ? 'warning' : undefined}
        />
      </StatRow>
      <SessionProgress
        session={session}
        detail={count > 0 ? t('dialer.progress.outsideHours', {count}) : undefined}
      />
    </Card>
  );
}
