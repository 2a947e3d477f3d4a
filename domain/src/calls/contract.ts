export const callCommands = {};

export type CallErrorCode = never;

export interface CallCollections {}
