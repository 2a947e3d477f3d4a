import {DAY_MS, MINUTE_MS, type EpochMs} from '@domain';

import type {CallPlan} from './CallPlan';
import {FEATURED_CONTACTS} from '../northwind/contacts';
import {GUARANTEE_CONVERSATION} from '../northwind/conversations';
import {DIRECT_NUMBER, MAIN_NUMBER} from '../northwind/numbers';

const CALLBACK_ALIGNMENT_MS = 30 * MINUTE_MS;

/** Leaves three pending callbacks, a new voicemail and a recording that contains "guarantee". */
export function planFeaturedCalls(now: EpochMs): CallPlan[] {
  const planCall = (contactId: string, ageMs: number, fields: Partial<CallPlan>): CallPlan => ({
    direction: 'inbound',
    startedAt: now - ageMs,
    number: MAIN_NUMBER,
    customerPhone: FEATURED_CONTACTS.find(({id}) => id === contactId)?.phone ?? null,
    ...fields,
  });
  const callbackAt = (Math.ceil(now / CALLBACK_ALIGNMENT_MS) + 2) * CALLBACK_ALIGNMENT_MS;
  const conversation = GUARANTEE_CONVERSATION;

  return [
    planCall('lena', DAY_MS, {digits: '2', agentId: 'tom'}),
    planCall('lena', 70 * MINUTE_MS, {digits: '2', agentId: 'maya', conversation}),
    planCall('ana', 45 * MINUTE_MS, {digits: '31', agentId: 'maya', callbackAt}),
    planCall('jonas', 32 * MINUTE_MS, {number: DIRECT_NUMBER, queueDelayMs: Infinity}),
    planCall('omar', 19 * MINUTE_MS, {digits: '1', queueDelayMs: Infinity}),
    planCall('daniel', 7 * MINUTE_MS, {digits: '2', queueDelayMs: Infinity}),
  ];
}
