export const accountCommands = {};

export type AccountErrorCode = never;

export interface AccountCollections {}
