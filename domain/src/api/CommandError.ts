import type {ErrorCode} from './contract';

export type ErrorParams = Record<string, string | number>;

export type ApiErrorCode =
  | 'unauthenticated'
  | 'permissionDenied'
  | 'invalidInput'
  | 'notFound'
  | 'conflict'
  | 'carrierUnavailable';

/**
 * An expected refusal. The message is for logs. The app shows the catalog text for code,
 * interpolated with params.
 */
export class CommandError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly params: ErrorParams = {},
  ) {
    super(message);
    this.name = 'CommandError';
  }
}
