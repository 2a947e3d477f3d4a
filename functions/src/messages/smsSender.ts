import {canSendMessages, CommandError, SECOND_MS, type EpochMs, type PhoneNumber} from '@domain';

import {commitGuardedWrite, getCollection, retryOnConflict, type WorkspaceContext} from '../server';

/** Workers sleep through a postponement, so it must be well below a campaign's lease. */
const MAX_POSTPONEMENT_MS = 30 * SECOND_MS;

/** Returns null if the number is released, is not active or cannot send messages. */
export async function findSmsSender(
  context: WorkspaceContext,
  numberId: string,
): Promise<PhoneNumber | null> {
  const phoneNumber = (await getCollection(context, 'numbers').doc(numberId).get()).data();
  return phoneNumber && canSendMessages(phoneNumber) ? phoneNumber : null;
}

export async function loadSmsSender(
  context: WorkspaceContext,
  numberId: string,
): Promise<PhoneNumber> {
  const sender = await findSmsSender(context, numberId);
  if (!sender) {
    throw new CommandError('smsSenderUnavailable', `Number ${numberId} cannot send messages`);
  }
  return sender;
}

/** Moves the number's nextSendAt and returns its previous value, which is never in the past. */
function advanceSenderSchedule(
  context: WorkspaceContext,
  numberId: string,
  getNextSendAt: (availableAt: EpochMs) => EpochMs,
): Promise<EpochMs> {
  const scheduleRef = getCollection(context, 'senderSchedules').doc(numberId);
  return retryOnConflict(async () => {
    const snapshot = await scheduleRef.get();
    const availableAt = Math.max(context.clock.now(), snapshot.data()?.nextSendAt ?? 0);
    await commitGuardedWrite(snapshot, {nextSendAt: getNextSendAt(availableAt)});
    return availableAt;
  });
}

/** Reserves durationMs of the schedule that all of the number's campaigns share, and awaits it. */
export async function waitForSendSlot(
  context: WorkspaceContext,
  numberId: string,
  durationMs: number,
): Promise<void> {
  const startAt = await advanceSenderSchedule(context, numberId, at => at + durationMs);
  await context.clock.sleep(Math.max(0, startAt - context.clock.now()));
}

/** Keeps the number's campaigns from reserving a slot within the next delayMs. */
export async function postponeCampaignSends(
  context: WorkspaceContext,
  numberId: string,
  delayMs: number,
): Promise<void> {
  const resumeAt = context.clock.now() + Math.min(delayMs, MAX_POSTPONEMENT_MS);
  await advanceSenderSchedule(context, numberId, at => Math.max(at, resumeAt));
}
