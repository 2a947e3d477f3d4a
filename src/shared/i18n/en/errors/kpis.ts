import type {KpiErrorCode} from '@domain';

export const kpiErrors: Record<KpiErrorCode, string> = {};
