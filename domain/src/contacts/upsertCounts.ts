import {sumBy} from 'es-toolkit';

export interface UpsertCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

export function sumUpsertCounts(counts: UpsertCounts[]): UpsertCounts {
  return {
    addedCount: sumBy(counts, ({addedCount}) => addedCount),
    updatedCount: sumBy(counts, ({updatedCount}) => updatedCount),
    unchangedCount: sumBy(counts, ({unchangedCount}) => unchangedCount),
  };
}
