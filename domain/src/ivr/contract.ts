export const ivrCommands = {};

export type IvrErrorCode = never;

export interface IvrCollections {}
