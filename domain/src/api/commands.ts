import {z} from 'zod';

import {idSchema, type EpochMs} from '../common';
import {commandTable} from './contract';
import type {CommandDefinition} from './defineCommand';

export type CommandTable = typeof commandTable;
export type CommandName = keyof CommandTable;
export type CommandInput<Name extends CommandName> = z.input<CommandTable[Name]['input']>;
export type ParsedCommandInput<Name extends CommandName> = z.output<CommandTable[Name]['input']>;
export type CommandOutput<Name extends CommandName> = CommandTable[Name] extends {
  output: z.ZodType<infer Output>;
}
  ? Output
  : void;

export const commandRequestSchema = z.object({
  name: z.enum(Object.keys(commandTable) as CommandName[], 'unknownCommand'),
  workspaceId: idSchema.nullish(),
  input: z.unknown(),
});
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export interface CommandResponse<Output = unknown> {
  output: Output;
  /** Lets the app estimate the device's clock offset. */
  serverTime: EpochMs;
}

export function getCommandDefinition(name: CommandName): CommandDefinition {
  return commandTable[name];
}

export function getCommandFunctionName(name: CommandName): 'executeCommand' | 'executeBulkCommand' {
  return getCommandDefinition(name).workload === 'bulk' ? 'executeBulkCommand' : 'executeCommand';
}
