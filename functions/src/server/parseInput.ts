import {z} from 'zod';

import {CommandError} from '@domain';

/** Throws invalidInput unless input fits schema. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new CommandError('invalidInput', z.prettifyError(result.error));
  }
  return result.data;
}
