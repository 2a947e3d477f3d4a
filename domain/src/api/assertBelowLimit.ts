import {CommandError} from './CommandError';
import type {ErrorCode} from './contract';

/** Throws code, with limit as a param of its text, unless one more fits beside usedCount. */
export function assertBelowLimit(code: ErrorCode, usedCount: number, limit: number): void {
  if (usedCount >= limit) {
    throw new CommandError(code, `${code}: usedCount ${usedCount} reached limit ${limit}`, {limit});
  }
}
