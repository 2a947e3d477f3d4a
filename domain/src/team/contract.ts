import type {User} from './user';

export const teamCommands = {};

export type TeamErrorCode = never;

export interface TeamCollections {
  users: User;
}
