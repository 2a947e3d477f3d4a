import type {PhoneNumber} from './phoneNumber';

export const numberCommands = {};

export type NumberErrorCode = never;

export interface NumberCollections {
  numbers: PhoneNumber;
}
