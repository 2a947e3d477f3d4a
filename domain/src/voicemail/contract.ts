export const voicemailCommands = {};

export type VoicemailErrorCode = never;

export interface VoicemailCollections {}
