import {CommandError, type ErrorParams} from '@domain';
import type {AppErrorCode} from '@shared/i18n';

/** A serializable failure. getErrorMessage turns it into the user's words. */
export interface AppError {
  code: AppErrorCode;
  params: ErrorParams;
}

/** An expected failure that is raised on the device. The message is for developers. */
export class ClientError extends Error {
  override readonly name = 'ClientError';

  constructor(
    readonly code: AppErrorCode,
    message: string,
    readonly params: ErrorParams = {},
  ) {
    super(message);
  }
}

export function convertToAppError(error: unknown): AppError {
  if (error instanceof ClientError || error instanceof CommandError) {
    return {code: error.code, params: error.params};
  }
  return {code: 'unknown', params: {}};
}
