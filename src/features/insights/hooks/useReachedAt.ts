import {useCollection} from '@core/data';
import {useHasRole} from '@core/session';
import type {EpochMs, KpiRecord} from '@domain';

/**
 * Returns when someone next spoke with the customer of an unanswered call, so that they are not
 * called back twice. It is null for an agent, who cannot read the records of others.
 */
export function useReachedAt({outcome, customerPhone, countedAt}: KpiRecord): EpochMs | null {
  const isNeeded = useHasRole('supervisor') && outcome !== 'answered' && customerPhone !== null;
  const {data} = useCollection(
    'kpiRecords',
    isNeeded
      ? {
          where: [
            ['customerPhone', '==', customerPhone],
            ['outcome', '==', 'answered'],
            ['countedAt', '>=', countedAt],
          ],
          orderBy: [['countedAt', 'asc']],
          limit: 1,
        }
      : null,
  );
  return data?.[0]?.countedAt ?? null;
}
