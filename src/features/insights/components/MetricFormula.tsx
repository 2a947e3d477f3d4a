import {useTranslation} from 'react-i18next';

import {computeKpis, getHandledCount, type KpiCounters} from '@domain';
import {Caption, Card, Text} from '@shared/components';
import {i18n} from '@shared/i18n';
import {formatCount, formatDuration, formatDurationUnits, formatPercent} from '@shared/utils';

import {formatMetric, type MetricName} from '../services/metrics';

function getOperands(metric: Exclude<MetricName, 'conversionCount'>, counters: KpiCounters) {
  const {offeredCount, answeredCount, inboundHandleSeconds, outboundHandleSeconds} = counters;
  switch (metric) {
    case 'answerRate':
      return [formatCount(answeredCount), offeredCount] as const;
    case 'serviceLevel':
      return [formatCount(counters.withinServiceLevelCount), offeredCount] as const;
    case 'abandonmentRate':
      return [formatCount(counters.abandonedCount), offeredCount] as const;
    case 'averageAnswerSeconds':
      return [formatDurationUnits(counters.answerWaitSeconds), answeredCount] as const;
    case 'averageHandleSeconds':
      return [
        formatDurationUnits(inboundHandleSeconds + outboundHandleSeconds),
        getHandledCount(counters),
      ] as const;
  }
}

/** Returns the formula with the period's own numbers, such as "8 ÷ 10 = 80%". */
function formatCalculation(metric: MetricName, counters: KpiCounters): string {
  const kpis = computeKpis(counters);
  if (metric === 'conversionCount') {
    return i18n.t('insights.conversionShare', {
      conversionCount: formatCount(counters.conversionCount),
      count: getHandledCount(counters),
      share: formatPercent(kpis.conversionRate),
    });
  }
  const [numerator, denominator] = getOperands(metric, counters);
  return i18n.t('insights.quotient', {
    numerator,
    denominator: formatCount(denominator),
    result: formatMetric(metric, kpis[metric]),
  });
}

export function MetricFormula({metric, counters}: {metric: MetricName; counters: KpiCounters}) {
  const {t} = useTranslation();
  const kpis = computeKpis(counters);
  return (
    <Card variant="inset" padding="md" gap="xxs">
      <Text variant="label">{t(`insights.metrics.${metric}.formula`)}</Text>
      {kpis[metric] !== null && (
        <Text variant="caption">{formatCalculation(metric, counters)}</Text>
      )}
      <Caption>
        {t(`insights.metrics.${metric}.explanation`, {
          inbound: formatDuration(kpis.averageInboundHandleSeconds),
          outbound: formatDuration(kpis.averageOutboundHandleSeconds),
        })}
      </Caption>
    </Card>
  );
}
