export const messageCommands = {};

export type MessageErrorCode = never;

export interface MessageCollections {}
