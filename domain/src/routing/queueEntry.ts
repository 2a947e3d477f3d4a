import {orderBy} from 'es-toolkit';

import type {Call} from '../calls/call';
import {MAX_FILTER_VALUE_COUNT, type EpochMs} from '../common';

/** The part of a waiting call that every member may read. Stored under the call's id. */
export interface QueueEntry {
  id: string;
  queueId: string;
  queueName: string;
  contactId: string | null;
  contactName: string | null;
  /** Null when the caller withholds their number. */
  contactPhone: string | null;
  isFirstCall: boolean;
  enqueuedAt: EpochMs;
  /** The sort key within a priority: enqueuedAt, or earlier for a caller returned to the front. */
  orderedAt: EpochMs;
  priority: number;
  /** The queue's skills and the one that the menu path added. */
  requiredSkills: string[];
  /** Agents who declined the call within DECLINE_COOLDOWN_MS. */
  excludedAgentIds: string[];
  state: 'waiting' | 'ringing';
  ringingAgentName: string | null;
}

/** True if one query filter can hold queueIds. Otherwise the query must cover all queues. */
export function isQueueFilterable(queueIds: string[]): boolean {
  return queueIds.length > 0 && queueIds.length <= MAX_FILTER_VALUE_COUNT;
}

/** Returns null unless the call is in a queue. */
export function getQueueEntry(call: Call): QueueEntry | null {
  const {phase, offer} = call;
  if (phase.name !== 'queued') {
    return null;
  }
  return {
    id: call.id,
    queueId: phase.queueId,
    queueName: phase.queueName,
    contactId: call.contactId,
    contactName: call.contactName,
    contactPhone: call.customerPhone,
    isFirstCall: call.customerPhone !== null && call.previousCall === null,
    enqueuedAt: phase.enqueuedAt,
    orderedAt: phase.orderedAt,
    priority: phase.priority,
    requiredSkills: phase.requiredSkills,
    excludedAgentIds: phase.declines.map(({agentId}) => agentId),
    state: offer ? 'ringing' : 'waiting',
    ringingAgentName: offer?.agentName ?? null,
  };
}

/** Returns the entries in serving order: highest priority first, then longest wait. */
export function sortQueueEntries(entries: QueueEntry[]): QueueEntry[] {
  return orderBy(entries, ['priority', 'orderedAt', 'id'], ['desc', 'asc', 'asc']);
}
