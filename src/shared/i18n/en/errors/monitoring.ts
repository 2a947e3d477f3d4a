import type {MonitoringErrorCode} from '@domain';

export const monitoringErrors: Record<MonitoringErrorCode, string> = {};
