import {z} from 'zod';

import {useRememberedValue, type RememberedValue} from '@core/preferences';
import {useHasRole, useSession} from '@core/session';
import {useQueues} from '@core/workspace';
import {getPresetRange, REPORT_PRESETS, reportRangeSchema} from '@domain';

import {useLocalHour} from './useLocalHour';
import {useReportAgents} from './useReportAgents';

const selectionSchema = z.object({
  period: z.union([z.enum(REPORT_PRESETS), reportRangeSchema]),
  queueId: z.string().nullable(),
  agentId: z.string().nullable(),
});
type FilterSelection = z.infer<typeof selectionSchema>;

const FILTER_SELECTION: RememberedValue<FilterSelection> = {
  key: 'insights.filter',
  schema: selectionSchema,
  defaultValue: {period: 'last7Days', queueId: null, agentId: null},
};

/** Drops a remembered id whose queue or member no longer exists. */
function resolveId(id: string | null, subjects: {id: string}[] | undefined): string | null {
  return subjects?.every(subject => subject.id !== id) ? null : id;
}

/** The filter that all Insights screens share. An agent's scope is always their own. */
export function useInsightsFilter() {
  const {userId} = useSession();
  const isSupervisor = useHasRole('supervisor');
  const today = useLocalHour().date;
  const queues = useQueues();
  const users = useReportAgents();
  const [{period, queueId, agentId}, setSelection] = useRememberedValue(FILTER_SELECTION);
  return {
    period,
    range: typeof period === 'string' ? getPresetRange(period, today) : period,
    scope: {
      queueId: resolveId(queueId, queues.data),
      agentId: isSupervisor ? resolveId(agentId, users.data) : userId,
    },
    updateFilter: (change: Partial<FilterSelection>) =>
      setSelection(selection => ({...selection, ...change})),
  };
}
