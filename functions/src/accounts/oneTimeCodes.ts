import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';

import {
  CHALLENGE_LIFETIME_MS,
  CommandError,
  MAX_CODE_ATTEMPT_COUNT,
  ONE_TIME_CODE_LENGTH,
  type CodeAnswer,
} from '@domain';

import {retryOnConflict, type ServerContext} from '../server';
import {
  buildExpiry,
  createRequestId,
  getHashedRef,
  isExpired,
  type CodeSubject,
} from './accountDocuments';

/** Keyed with requestId, which is not stored, so a database copy cannot be searched for the code. */
function hashCode({requestId, code}: CodeAnswer): Buffer {
  return createHmac('sha256', requestId).update(code).digest();
}

export async function issueCode(
  {firestore, clock}: ServerContext,
  subject: CodeSubject,
): Promise<CodeAnswer> {
  const requestId = createRequestId();
  const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
  await getHashedRef(firestore, 'signInCodes', requestId).create({
    subject,
    codeHash: hashCode({requestId, code}).toString('base64'),
    attemptCount: 0,
    ...buildExpiry(clock, CHALLENGE_LIFETIME_MS),
  });
  return {requestId, code};
}

/** Both outcomes commit under a precondition, so concurrent guesses count one by one. */
export function consumeCode(
  {firestore, clock}: ServerContext,
  answer: CodeAnswer,
): Promise<CodeSubject> {
  return retryOnConflict(async () => {
    const snapshot = await getHashedRef(firestore, 'signInCodes', answer.requestId).get();
    const storedCode = snapshot.data();
    if (!storedCode || isExpired(clock, storedCode)) {
      throw new CommandError('codeExpired', 'requestId names no open code');
    }
    const precondition = {lastUpdateTime: snapshot.updateTime};
    if (timingSafeEqual(hashCode(answer), Buffer.from(storedCode.codeHash, 'base64'))) {
      await snapshot.ref.delete(precondition);
      return storedCode.subject;
    }
    const attemptCount = storedCode.attemptCount + 1;
    if (attemptCount >= MAX_CODE_ATTEMPT_COUNT) {
      await snapshot.ref.delete(precondition);
      throw new CommandError('codeExpired', `attemptCount reached ${MAX_CODE_ATTEMPT_COUNT}`);
    }
    await snapshot.ref.update({attemptCount}, precondition);
    throw new CommandError('codeIncorrect', `code does not match at attemptCount ${attemptCount}`);
  });
}
