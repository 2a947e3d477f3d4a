import {minBy, range as listIndexes, uniq} from 'es-toolkit';

import {computeKpis} from './computeKpis';
import {computeErlangC, computeRequiredAgentCount, type ErlangDemand} from './erlangC';
import {sumKpiCounters} from './kpiCounters';
import type {KpiDay} from './kpiRollup';
import {HOURS_PER_DAY} from './kpis.config';
import {sumKpiDays} from './kpiSeries';
import type {LocalHour} from './reportRange';
import {HOUR_MS, SECOND_MS} from '../common';
import type {Queue} from '../queues/queue';

export interface StaffingEstimate {
  hour: number;
  /** The calls offered in this hour on all measured days together. */
  offeredCount: number;
  /** The mean over the days on which the queue had calls. */
  callsPerHour: number;
  averageHandleSeconds: number;
  measuredServiceLevel: number;
  requiredAgentCount: number;
  /** The service level that Erlang C predicts with requiredAgentCount. */
  estimatedServiceLevel: number;
  /** 0 if the hour met its target. */
  additionalAgentCount: number;
}

type ServiceLevelGoal = Pick<Queue, 'serviceLevelSeconds' | 'serviceLevelTarget'>;

/** Staffed time is not recorded, so it is inferred as the count that best explains serviceLevel. */
function inferAgentCount(demand: ErlangDemand, serviceLevel: number, requiredAgentCount: number) {
  const descendingCounts = listIndexes(requiredAgentCount).reverse();
  const closestCount = minBy(descendingCounts, agentCount =>
    Math.abs(computeErlangC({...demand, agentCount}).serviceLevel - serviceLevel),
  );
  return closestCount ?? 0;
}

/** Estimates each hour that had calls, from one queue's days. The current hour is left out. */
export function estimateStaffing(
  days: KpiDay[],
  {serviceLevelSeconds, serviceLevelTarget}: ServiceLevelGoal,
  now: LocalHour,
): StaffingEstimate[] {
  const offeredDays = days.filter(day => sumKpiDays([day]).offeredCount > 0);
  const overallHandleSeconds = computeKpis(sumKpiDays(days)).averageInboundHandleSeconds;

  return listIndexes(HOURS_PER_DAY).flatMap(hour => {
    const measuredDays = offeredDays.filter(({date}) => date < now.date || hour < now.hour);
    const counters = sumKpiCounters(measuredDays.flatMap(({hours}) => hours[hour] ?? []));
    const {serviceLevel, averageInboundHandleSeconds} = computeKpis(counters);
    // An hour in which no call was answered has no handle time of its own.
    const averageHandleSeconds = averageInboundHandleSeconds ?? overallHandleSeconds;
    if (serviceLevel === null || averageHandleSeconds === null) {
      return [];
    }
    const demand = {
      callCount: counters.offeredCount / uniq(measuredDays.map(({date}) => date)).length,
      intervalSeconds: HOUR_MS / SECOND_MS,
      averageHandleSeconds,
      targetSeconds: serviceLevelSeconds,
    };
    const agentCount = computeRequiredAgentCount(demand, serviceLevelTarget);
    return {
      hour,
      offeredCount: counters.offeredCount,
      callsPerHour: demand.callCount,
      averageHandleSeconds,
      measuredServiceLevel: serviceLevel,
      requiredAgentCount: agentCount,
      estimatedServiceLevel: computeErlangC({...demand, agentCount}).serviceLevel,
      additionalAgentCount:
        serviceLevel < serviceLevelTarget
          ? agentCount - inferAgentCount(demand, serviceLevel, agentCount)
          : 0,
    };
  });
}
