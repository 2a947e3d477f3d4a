import {CommandError, type CrmFailureCode} from '@domain';

/** A failure of the CRM. The message is logged, so it must not contain a credential. */
export class CrmError extends CommandError {
  constructor(
    override readonly code: CrmFailureCode,
    message: string,
    /** The minimum delay before the next request. */
    readonly retryDelayMs = 0,
  ) {
    super(code, message);
  }
}
