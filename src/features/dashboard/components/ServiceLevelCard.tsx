import {useTranslation} from 'react-i18next';

import {computeKpis} from '@domain';
import {useOpenKpiCalls, type KpiReport} from '@features/insights';
import {useLiveCalls} from '@features/monitor';
import {
  Caption,
  Card,
  Column,
  ElapsedTime,
  ProgressRing,
  Row,
  Stat,
  StatRow,
  Text,
  Touchable,
} from '@shared/components';
import {useIsSmallScreen} from '@shared/hooks';
import {formatCount, formatDurationUnits, formatPercent, NO_DATA} from '@shared/utils';

import {useOpenCallsTab} from '../hooks/useOpenCallsTab';
import {useOverTargetQueues} from '../hooks/useQueueStatuses';
import {
  getServiceLevelTone,
  getWaitingSince,
  type QueueStatus,
  type ServiceLevelTarget,
} from '../services/queueStatus';

interface LiveStatsProps {
  /** Null for the whole workspace. */
  queueId: string | null;
  statuses: QueueStatus[];
  align: 'left' | 'center';
}

function LiveStats({queueId, statuses, align}: LiveStatsProps) {
  const {t} = useTranslation();
  const openCallsTab = useOpenCallsTab();
  const isInScope = (id: string | null) => queueId === null || id === queueId;
  const activeCalls = useLiveCalls().data?.filter(call => isInScope(call.queueId));
  const isOverTarget = useOverTargetQueues().some(({queue}) => isInScope(queue.id));
  const entries = statuses.flatMap(status => status.entries);
  const waitingSince = getWaitingSince(entries);
  return (
    <StatRow>
      <Stat
        value={formatCount(entries.length)}
        label={t('dashboard.serviceLevel.waiting')}
        align={align}
        onPress={() => openCallsTab('queue')}
      />
      <Stat
        value={waitingSince === null ? NO_DATA : <ElapsedTime since={waitingSince} />}
        label={t('dashboard.serviceLevel.longest')}
        tone={isOverTarget ? 'warning' : undefined}
        align={align}
        onPress={() => openCallsTab('queue')}
      />
      <Stat
        value={formatCount(activeCalls?.length)}
        label={t('dashboard.serviceLevel.onCalls')}
        align={align}
        onPress={() => openCallsTab('live')}
      />
    </StatRow>
  );
}

interface ServiceLevelCardProps {
  report: KpiReport;
  target: ServiceLevelTarget;
  /** The queues within the report's scope. */
  statuses: QueueStatus[];
}

export function ServiceLevelCard({report, target, statuses}: ServiceLevelCardProps) {
  const {t} = useTranslation();
  const isStacked = useIsSmallScreen();
  const openCalls = useOpenKpiCalls(report);
  const {serviceLevel} = computeKpis(report.counters);
  const title = t('dashboard.serviceLevel.title');
  const liveStats = (
    <LiveStats
      queueId={report.scope.queueId}
      statuses={statuses}
      align={isStacked ? 'center' : 'left'}
    />
  );
  return (
    <Card>
      <Row gap="lg">
        <Touchable
          aria-label={`${title}, ${formatPercent(serviceLevel)}`}
          onPress={() => openCalls({category: 'outsideServiceLevel'})}>
          <ProgressRing
            size={isStacked ? 'small' : 'large'}
            progress={serviceLevel}
            label={title}
            tone={getServiceLevelTone(serviceLevel, target.share)}>
            {formatPercent(serviceLevel)}
          </ProgressRing>
        </Touchable>
        <Column flex={1} gap="xs">
          <Column gap="none">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Caption>
              {t(`dashboard.serviceLevel.${target.seconds === null ? 'mixedTarget' : 'target'}`, {
                share: formatPercent(target.share),
                duration: formatDurationUnits(target.seconds),
              })}
            </Caption>
          </Column>
          {!isStacked && liveStats}
        </Column>
      </Row>
      {isStacked && liveStats}
    </Card>
  );
}
