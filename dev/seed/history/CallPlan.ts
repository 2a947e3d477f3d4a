import type {Callback, CallDirection, EpochMs, PhoneNumber} from '@domain';

import type {Conversation} from '../northwind/conversations';

/** The inputs of one historical call. Whatever it leaves open is sampled during the call. */
export interface CallPlan {
  direction: CallDirection;
  startedAt: EpochMs;
  number: PhoneNumber;
  customerPhone: string | null;
  digits?: string;
  /** The wait until an agent is free. Defaults to 0. */
  queueDelayMs?: number;
  /** The wait after which the caller hangs up. Defaults to never. */
  abandonTimeoutMs?: number;
  /** Fixes the agent, which also rules out a missed ring and a transfer. */
  agentId?: string;
  conversation?: Conversation;
  /** The callback to schedule in wrap-up. */
  callbackAt?: EpochMs;
  /** The callback that this outbound call returns. */
  callback?: Callback;
}
