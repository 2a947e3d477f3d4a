import {z} from 'zod';

import type {EpochMs} from '../common';
import {e164Schema, normalizePhone} from '../phone';
import {MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, ONE_TIME_CODE_LENGTH} from './accounts.config';

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const oneTimeCodeSchema = z
  .string()
  .regex(new RegExp(`^\\d{${ONE_TIME_CODE_LENGTH}}$`), 'codeIncomplete');

/** Requires the international form, because a signed-out user has no default country. */
export const signInPhoneSchema = z
  .string()
  .max(40)
  .transform(text => normalizePhone(text) ?? text)
  .pipe(e164Schema);

export interface PasskeySummary {
  id: string;
  name: string;
  createdAt: EpochMs;
  lastUsedAt: EpochMs | null;
}

export interface SignInMethods {
  hasPassword: boolean;
  hasSso: boolean;
  phone: string | null;
  passkeys: PasskeySummary[];
}
