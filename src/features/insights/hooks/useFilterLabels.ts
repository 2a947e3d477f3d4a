import {useTranslation} from 'react-i18next';

import {useQueues} from '@core/workspace';
import {formatDateRange, joinDetails} from '@shared/utils';

import {useLocalHour} from './useLocalHour';
import {useReportAgents} from './useReportAgents';
import type {KpiFilter} from '../services/kpiQueries';

/** summary reads like "Today · Support · Maya Okafor". */
export function useFilterLabels({scope, range}: KpiFilter) {
  const {t} = useTranslation();
  const isToday = range.startDate === useLocalHour().date;
  const queueName = useQueues().data?.find(({id}) => id === scope.queueId)?.name;
  const agentName = useReportAgents().data?.find(({id}) => id === scope.agentId)?.name;
  const rangeLabel = isToday ? t('formats.today') : formatDateRange(range);
  return {queueName, agentName, summary: joinDetails(rangeLabel, queueName, agentName)};
}
