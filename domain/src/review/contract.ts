export const reviewCommands = {};

export type ReviewErrorCode = never;

export interface ReviewCollections {}
