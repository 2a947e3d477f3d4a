import type {KpiRecord} from './kpiRecord';
import type {KpiRollup} from './kpiRollup';

export interface KpiCollections {
  kpiRecords: KpiRecord;
  kpiRollups: KpiRollup;
}
