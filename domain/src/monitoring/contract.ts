export const monitoringCommands = {};

export type MonitoringErrorCode = never;

export interface MonitoringCollections {}
