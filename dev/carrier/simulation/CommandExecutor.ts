import {z} from 'zod';

import {
  telephonyCommandSchemas,
  type TelephonyCommandName,
  type TelephonyParams,
  type TelephonyResult,
} from '@domain';
import {TelephonyError} from '@functions/telephony';

import type {Network} from './Network';
import {INJECTED_RETRY_AFTER_MS} from '../carrier.config';
import type {CommandFault, CommandRecord} from '../control/types';

export type CommandHandlers = {
  [Name in TelephonyCommandName]: (
    params: TelephonyParams<Name>,
  ) => TelephonyResult<Name> | Promise<TelephonyResult<Name>>;
};

function createInjectedError(name: string, code: CommandFault['code']): TelephonyError {
  const retryAfterMs = code === 'rateLimited' ? INJECTED_RETRY_AFTER_MS : undefined;
  return new TelephonyError(code, `Injected fault for ${name}: ${code}`, retryAfterMs);
}

/** Applies validation, faults, idempotency and logging to every command. */
export class CommandExecutor {
  readonly records: CommandRecord[] = [];
  private readonly executions = new Map<string, {name: string; result: Promise<unknown>}>();

  constructor(
    private readonly network: Network,
    private readonly handlers: CommandHandlers,
  ) {}

  async executeCommand(name: TelephonyCommandName, input: unknown): Promise<unknown> {
    const {data: params, error: validationError} = telephonyCommandSchemas[name].safeParse(input);
    if (validationError) {
      throw new TelephonyError('refused', `Invalid ${name}: ${z.prettifyError(validationError)}`);
    }
    this.network.scheduler.runDueTasks();
    const at = this.network.scheduler.getTime();
    const record: CommandRecord = {name, params, at, outcome: 'rejected', errorCode: null};
    this.records.push(record);

    const faultCode = this.network.faults.drawCommandFault(name);
    try {
      const shouldRun = faultCode === null || faultCode === 'unconfirmed';
      const result = shouldRun ? await this.runHandlerOnce(record) : undefined;
      if (faultCode) {
        throw createInjectedError(name, faultCode);
      }
      return result;
    } catch (error) {
      record.errorCode = error instanceof TelephonyError ? error.code : 'internal';
      throw error;
    }
  }

  /** A rejected command does not consume its commandId. */
  private async runHandlerOnce(record: CommandRecord): Promise<unknown> {
    const {name, params} = record;
    const commandId = typeof params.commandId === 'string' ? params.commandId : null;
    const previous = commandId === null ? undefined : this.executions.get(commandId);
    if (previous && previous.name !== name) {
      throw new TelephonyError('refused', `commandId ${commandId} was used for ${previous.name}`);
    }
    const execution = previous ?? {
      name,
      result: Promise.resolve(this.handlers[name](params as never)),
    };
    if (commandId !== null && !previous) {
      this.executions.set(commandId, execution);
      execution.result.catch(() => this.executions.delete(commandId));
    }
    const result = await execution.result;
    record.outcome = previous ? 'duplicate' : 'executed';
    return result;
  }
}
