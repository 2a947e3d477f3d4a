import {sumBy} from 'es-toolkit';

/** One shard of a menu's usage on one day. A call counts once per menu and once per option. */
export interface IvrDailyCount {
  menuId: string;
  /** The call's start date (yyyy-MM-dd) in the workspace time zone. */
  date: string;
  callCount?: number;
  /** Keyed by getIvrOptionKey. */
  optionCounts?: Record<string, number>;
}

/** A null digit names the node's timeoutTarget. */
export function getIvrOptionKey(nodeId: string, digit: string | null): string {
  return `${nodeId}:${digit ?? 'timeout'}`;
}

/** Returns the share (0-1) of the menu's callers who took the option, or null without callers. */
export function computeIvrOptionShare(
  counts: IvrDailyCount[],
  nodeId: string,
  digit: string | null,
): number | null {
  const optionKey = getIvrOptionKey(nodeId, digit);
  const callCount = sumBy(counts, count => count.callCount ?? 0);
  const optionCount = sumBy(counts, count => count.optionCounts?.[optionKey] ?? 0);
  return callCount > 0 ? optionCount / callCount : null;
}
