import {groupBy, mapValues, pick, pickBy, range, sortBy, sumBy} from 'es-toolkit';

import {getKpiCounters, sumCountMaps, type KpiCounters} from './kpiCounters';
import {listKpiFacts, type KpiFact} from './kpiFacts';
import {KPI_SHARD_COUNT} from './kpis.config';
import {
  getKpiLevel,
  getKpiScopeKey,
  WORKSPACE_KPI_SCOPE,
  type KpiLevel,
  type KpiScope,
} from './kpiScope';
import type {Call} from '../calls/call';

type CounterBuckets = Record<string, Partial<KpiCounters>>;

/** The counters of one scope on one local day. Counters that are 0 may be absent. */
export interface KpiDay extends KpiScope {
  /** yyyy-MM-dd in the workspace time zone. */
  date: string;
  /** Keyed by wall-clock hour, "0" to "23". An hour that daylight saving repeats has one bucket. */
  hours: CounterBuckets;
  /** Keyed by disposition id. */
  dispositionCounts?: Partial<Record<string, number>>;
  /**
   * Workspace scope only, keyed by queue id. Repeats each queue's service level counters, so that
   * the dashboard reads the same documents for any number of queues.
   */
  queues?: CounterBuckets;
}

/** One stored shard of a KpiDay. */
export interface KpiRollup extends KpiDay {
  id: string;
  level: KpiLevel;
}

type KpiDayKey = KpiScope & Pick<KpiDay, 'date'>;

function getKpiDayKey(day: KpiDayKey): string {
  return `${day.date}|${getKpiScopeKey(day)}`;
}

/** An agent takes one call at a time, so their days need no shards. */
function getShardCount({agentId}: KpiScope): number {
  return agentId === null ? KPI_SHARD_COUNT : 1;
}

function getRollupId(day: KpiDayKey, shardIndex: number): string {
  return `${getKpiDayKey(day)}|${shardIndex}`;
}

export function listKpiRollupIds(day: KpiDayKey): string[] {
  return range(getShardCount(day)).map(shardIndex => getRollupId(day, shardIndex));
}

function hasEntries(map: object): boolean {
  return Object.keys(map).length > 0;
}

function sumBuckets(bucketMaps: CounterBuckets[]): CounterBuckets {
  const bucketsByKey = groupBy(
    bucketMaps.flatMap(bucketMap => Object.entries(bucketMap)),
    ([key]) => key,
  );
  const sums = mapValues(bucketsByKey, buckets =>
    sumCountMaps(buckets.map(([, counters]) => counters)),
  );
  return pickBy(sums, hasEntries) as CounterBuckets;
}

/**
 * Sums the entries that have the same date and scope. The result is sorted and holds neither zeros
 * nor empty maps, so two results with the same counts are deeply equal.
 */
export function mergeKpiDays(days: KpiDay[]): KpiDay[] {
  const mergedDays = Object.values(groupBy(days, getKpiDayKey)).flatMap(group => {
    const [{date, queueId, agentId}] = group as [KpiDay];
    const sums = {
      hours: sumBuckets(group.map(day => day.hours)),
      dispositionCounts: sumCountMaps(group.map(day => day.dispositionCounts ?? {})),
      queues: sumBuckets(group.map(day => day.queues ?? {})),
    };
    const nonEmptySums = pickBy(sums, hasEntries);
    return hasEntries(nonEmptySums) ? {date, queueId, agentId, hours: {}, ...nonEmptySums} : [];
  });
  return sortBy(mergedDays, [getKpiDayKey]);
}

function convertFactToDays(
  {scope, date, hour, handling, measurement}: KpiFact,
  sign = 1,
): KpiDay[] {
  const counters = mapValues(getKpiCounters(measurement), count => sign * count);
  const day = {
    ...scope,
    date,
    hours: {[hour]: counters},
    dispositionCounts: handling?.disposition ? {[handling.disposition]: sign} : {},
  };
  if (scope.queueId === null || scope.agentId !== null) {
    return [day];
  }
  const queues = {[scope.queueId]: pick(counters, ['offeredCount', 'withinServiceLevelCount'])};
  return [day, {...WORKSPACE_KPI_SCOPE, date, hours: {}, queues}];
}

/** Counts calls from scratch. The result equals mergeKpiDays of the stored roll-ups. */
export function recountKpiDays(calls: Call[]): KpiDay[] {
  return mergeKpiDays(calls.flatMap(listKpiFacts).flatMap(fact => convertFactToDays(fact)));
}

/** A call always uses the same shard, so that a correction never leaves a shard negative. */
function selectRollupId(day: KpiDay, callId: string): string {
  const hash = sumBy([...callId], character => character.charCodeAt(0));
  return getRollupId(day, hash % getShardCount(day));
}

/** Returns what a change of the call adds to each roll-up. An increment may be negative. */
export function getKpiIncrements(previous: Call | null, next: Call): KpiRollup[] {
  return mergeKpiDays([
    ...listKpiFacts(next).flatMap(fact => convertFactToDays(fact)),
    ...(previous ? listKpiFacts(previous) : []).flatMap(fact => convertFactToDays(fact, -1)),
  ]).map(day => ({...day, id: selectRollupId(day, next.id), level: getKpiLevel(day)}));
}
