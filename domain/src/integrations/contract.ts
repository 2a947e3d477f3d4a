export const integrationCommands = {};

export type IntegrationErrorCode = never;

export interface IntegrationCollections {}
