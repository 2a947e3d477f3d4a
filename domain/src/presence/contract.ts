import type {Heartbeat} from './presence';

export const presenceCommands = {};

export type PresenceErrorCode = never;

export interface PresenceCollections {
  heartbeats: Heartbeat;
}
