import {MAX_MESSAGE_LENGTH} from './messages.config';
import {CommandError} from '../api/CommandError';

export function getMessageLengthError({length}: string): CommandError | null {
  if (length <= MAX_MESSAGE_LENGTH) {
    return null;
  }
  return new CommandError(
    'messageTooLong',
    `body length must be <= ${MAX_MESSAGE_LENGTH}, received ${length}`,
    {limit: MAX_MESSAGE_LENGTH, length},
  );
}
