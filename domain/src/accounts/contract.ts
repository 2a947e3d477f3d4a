export const accountCommands = {};

export type AccountErrorCode = 'mailUnavailable';

export interface AccountCollections {}
