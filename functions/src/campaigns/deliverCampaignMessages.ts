import {chunk, partition} from 'es-toolkit';

import {applySendOutcome, type Message, type SendOutcome} from '@domain';

import {submitMessage, updateMessages} from '../messages';
import type {WorkspaceContext} from '../server';

const MAX_CONCURRENT_SEND_COUNT = 50;

interface DeliverySummary {
  /** False if the carrier neither accepted nor refused any message. */
  isCarrierResponsive: boolean;
  /** Null if no message was deferred. */
  retryAfterMs: number | null;
}

/** Submits claimed messages and records their outcomes. Stops submitting at the first deferral. */
export async function deliverCampaignMessages(
  context: WorkspaceContext,
  messages: Message[],
  senderPhone: string,
): Promise<DeliverySummary> {
  const outcomesById = new Map<string, SendOutcome>();
  const retryDelaysMs: number[] = [];
  for (const concurrentMessages of chunk(messages, MAX_CONCURRENT_SEND_COUNT)) {
    await Promise.all(
      concurrentMessages.map(async message => {
        const outcome = await submitMessage(context, message, senderPhone);
        outcomesById.set(message.id, outcome);
        if (outcome.type === 'deferred') {
          retryDelaysMs.push(outcome.retryAfterMs);
        }
      }),
    );
    if (retryDelaysMs.length > 0) {
      break;
    }
  }

  const getOutcome = (id: string): SendOutcome =>
    outcomesById.get(id) ?? {type: 'deferred', retryAfterMs: 0};
  // Receipts contend with the commit of accepted messages, so the other outcomes commit first.
  const idGroups = partition(
    messages.map(({id}) => id),
    id => getOutcome(id).type !== 'accepted',
  );
  for (const messageIds of idGroups) {
    await updateMessages(context, messageIds, message =>
      applySendOutcome(message, getOutcome(message.id), context.clock.now()),
    );
  }

  return {
    isCarrierResponsive: [...outcomesById.values()].some(
      ({type}) => type === 'accepted' || type === 'refused',
    ),
    retryAfterMs: retryDelaysMs.length > 0 ? Math.max(...retryDelaysMs) : null,
  };
}
