import {partition, range as listIndexes} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {Queue} from '@domain';
import {Badge, Banner, Caption, ListGroup, ListRow, Section, Text} from '@shared/components';
import {
  formatCount,
  formatDuration,
  formatDurationUnits,
  formatPercent,
  joinDetails,
} from '@shared/utils';

import {ChartCard} from './ChartCard';
import {StackedBarChart} from './StackedBarChart';
import {selectTopAdvice, type QueueStaffingEstimate} from '../hooks/useStaffing';
import {formatAdvice} from '../services/formatAdvice';
import {formatHour, formatHourSpan} from '../services/formatHour';

function StaffingChart({estimates}: {estimates: QueueStaffingEstimate[]}) {
  const {t} = useTranslation();
  const title = t('insights.staffing.chartTitle');
  const hours = estimates.map(({hour}) => hour);
  const bars = listIndexes(Math.min(...hours), Math.max(...hours) + 1).map(hour => {
    const {requiredAgentCount = 0, additionalAgentCount = 0} =
      estimates.find(estimate => estimate.hour === hour) ?? {};
    return {
      axisLabel: formatHour(hour),
      label: formatHourSpan(hour),
      lowerCount: requiredAgentCount - additionalAgentCount,
      upperCount: additionalAgentCount,
      valueText: joinDetails(
        t('insights.staffing.requiredCount', {count: requiredAgentCount}),
        additionalAgentCount > 0 &&
          t('insights.staffing.additionalCount', {count: additionalAgentCount}),
      ),
    };
  });
  return (
    <ChartCard
      title={title}
      readings={bars}
      accessory={<Badge tone="accent" label={t('insights.staffing.estimate')} />}>
      <StackedBarChart
        title={title}
        bars={bars}
        lowerLabel={t('insights.staffing.covered')}
        upperLabel={t('insights.staffing.additional')}
      />
    </ChartCard>
  );
}

function StaffingRow({estimate}: {estimate: QueueStaffingEstimate}) {
  const {t} = useTranslation();
  const {requiredAgentCount, additionalAgentCount, averageHandleSeconds} = estimate;
  return (
    <ListRow
      title={formatHourSpan(estimate.hour)}
      titleAccessory={
        additionalAgentCount > 0 && (
          <Badge
            tone="warning"
            label={t('insights.staffing.additionalCount', {count: additionalAgentCount})}
          />
        )
      }
      subtitle={joinDetails(
        t('insights.staffing.callsPerHour', {value: formatCount(estimate.callsPerHour)}),
        t('insights.handleTime', {duration: formatDuration(averageHandleSeconds)}),
        t('insights.staffing.measured', {share: formatPercent(estimate.measuredServiceLevel)}),
      )}
      trailing={
        <Text variant="label">
          {t('insights.staffing.requiredCount', {count: requiredAgentCount})}
        </Text>
      }
    />
  );
}

/** estimates must be those of queue, and not empty. */
export function QueueStaffing({
  queue,
  estimates,
}: {
  queue: Queue;
  estimates: QueueStaffingEstimate[];
}) {
  const {t} = useTranslation();
  const topAdvice = selectTopAdvice(estimates);
  const [understaffedHours, staffedHours] = partition(
    estimates,
    ({additionalAgentCount}) => additionalAgentCount > 0,
  );

  function renderSection(name: 'understaffed' | 'staffed', hours: QueueStaffingEstimate[]) {
    const title = t(`insights.staffing.${name}`, {
      share: formatPercent(queue.serviceLevelTarget),
      duration: formatDurationUnits(queue.serviceLevelSeconds),
    });
    return (
      hours.length > 0 && (
        <Section title={title}>
          <ListGroup>
            {hours.map(estimate => (
              <StaffingRow key={estimate.hour} estimate={estimate} />
            ))}
          </ListGroup>
        </Section>
      )
    );
  }

  return (
    <>
      {topAdvice ? (
        <Banner icon="account-plus-outline" {...formatAdvice(topAdvice)} />
      ) : (
        <Banner tone="success" title={t('insights.staffing.onTarget')} />
      )}
      <StaffingChart key={queue.id} estimates={estimates} />
      {renderSection('understaffed', understaffedHours)}
      {renderSection('staffed', staffedHours)}
      <Caption>{t('insights.staffing.method')}</Caption>
    </>
  );
}
