export const callbackCommands = {};

export type CallbackErrorCode = never;

export interface CallbackCollections {}
