import type {KpiRecord} from './kpiRecord';
import type {KpiRollup} from './kpiRollup';

export const kpiCommands = {};

export type KpiErrorCode = never;

export interface KpiCollections {
  kpiRecords: KpiRecord;
  kpiRollups: KpiRollup;
}
