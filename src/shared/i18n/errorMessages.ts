import {z} from 'zod';

import type {errors} from './en/errors';
import {findTranslation, i18n} from './i18n';

/** A server ErrorCode or a failure on the device. */
export type AppErrorCode = keyof typeof errors;

const codedErrorSchema = z.object({code: z.string(), params: z.looseObject({}).optional()});

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return codedErrorSchema.safeParse(error).data?.code === code;
}

/** Returns the catalog text for error.code and error.params, never error.message. */
export function getErrorMessage(error: unknown): string {
  const {data} = codedErrorSchema.safeParse(error);
  return (data && findTranslation(`errors.${data.code}`, data.params)) ?? i18n.t('errors.unknown');
}
