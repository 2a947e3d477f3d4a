export const kpiCommands = {};

export type KpiErrorCode = never;

export interface KpiCollections {}
