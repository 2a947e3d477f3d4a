export const dialerCommands = {};

export type DialerErrorCode = never;

export interface DialerCollections {}
