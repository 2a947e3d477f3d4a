import {groupBy, mapValues, pickBy, sortBy, sumBy} from 'es-toolkit';

import {getKpiCounters, sumCountMaps, type KpiCounters} from './kpiCounters';
import {listKpiFacts, type KpiFact} from './kpiFacts';
import {KPI_SHARD_COUNT} from './kpis.config';
import {getKpiLevel, getKpiScopeKey, type KpiLevel, type KpiScope} from './kpiScope';
import type {Call} from '../calls/call';

/** The counters of one scope on one local day. Counters that are 0 may be absent. */
export interface KpiDay extends KpiScope {
  /** yyyy-MM-dd in the workspace time zone. */
  date: string;
  /** Keyed by wall-clock hour, "0" to "23". An hour that daylight saving repeats has one bucket. */
  hours: Record<string, Partial<KpiCounters>>;
  /** Keyed by disposition id. */
  dispositionCounts?: Partial<Record<string, number>>;
}

/** One stored shard of a KpiDay. */
export interface KpiRollup extends KpiDay {
  id: string;
  level: KpiLevel;
}

function getKpiDayKey(day: KpiDay): string {
  return `${day.date}|${getKpiScopeKey(day)}`;
}

function hasEntries(map: object): boolean {
  return Object.keys(map).length > 0;
}

function sumHours(days: KpiDay[]): KpiDay['hours'] {
  const bucketsByHour = groupBy(
    days.flatMap(({hours}) => Object.entries(hours)),
    ([hour]) => hour,
  );
  const sums = mapValues(bucketsByHour, buckets =>
    sumCountMaps(buckets.map(([, counters]) => counters)),
  );
  return pickBy(sums, hasEntries) as KpiDay['hours'];
}

/**
 * Sums the entries that have the same date and scope. The result is sorted and holds neither zeros
 * nor empty maps, so two results with the same counts are deeply equal.
 */
export function mergeKpiDays(days: KpiDay[]): KpiDay[] {
  const mergedDays = Object.values(groupBy(days, getKpiDayKey)).flatMap(group => {
    const [{date, queueId, agentId}] = group as [KpiDay];
    const hours = sumHours(group);
    const dispositionCounts = sumCountMaps(group.map(day => day.dispositionCounts ?? {}));
    if (hasEntries(dispositionCounts)) {
      return {date, queueId, agentId, hours, dispositionCounts};
    }
    return hasEntries(hours) ? {date, queueId, agentId, hours} : [];
  });
  return sortBy(mergedDays, [getKpiDayKey]);
}

function convertFactToDay({scope, date, hour, handling, measurement}: KpiFact, sign = 1): KpiDay {
  return {
    ...scope,
    date,
    hours: {[hour]: mapValues(getKpiCounters(measurement), count => sign * count)},
    dispositionCounts: handling?.disposition ? {[handling.disposition]: sign} : {},
  };
}

/** Counts calls from scratch. The result equals mergeKpiDays of the stored roll-ups. */
export function recountKpiDays(calls: Call[]): KpiDay[] {
  return mergeKpiDays(calls.flatMap(listKpiFacts).map(fact => convertFactToDay(fact)));
}

/**
 * A call always uses the same shard, so that a correction never leaves a shard negative. An agent
 * takes one call at a time, so their days need no shards.
 */
function getShardIndex({agentId}: KpiScope, callId: string): number {
  const hash = sumBy([...callId], character => character.charCodeAt(0));
  return agentId === null ? hash % KPI_SHARD_COUNT : 0;
}

/** Returns what a change of the call adds to each roll-up. An increment may be negative. */
export function getKpiIncrements(previous: Call | null, next: Call): KpiRollup[] {
  return mergeKpiDays([
    ...listKpiFacts(next).map(fact => convertFactToDay(fact)),
    ...(previous ? listKpiFacts(previous) : []).map(fact => convertFactToDay(fact, -1)),
  ]).map(day => ({
    ...day,
    id: `${getKpiDayKey(day)}|${getShardIndex(day, next.id)}`,
    level: getKpiLevel(day),
  }));
}
