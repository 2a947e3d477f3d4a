import {z} from 'zod';

import {defineCommand} from '../api/defineCommand';
import {outboundCallInputSchema} from '../calls/contract';
import {epochMsSchema, idSchema} from '../common';
import {telephonyResultSchemas} from '../telephony';
import type {Callback, CallbackClaimBlock} from './callback';

export const callbackCommands = {
  /** Claims the callback and places its call in one commit. Otherwise it behaves as placeCall. */
  claimCallback: defineCommand({
    access: 'agent',
    input: outboundCallInputSchema.extend({callbackId: idSchema}),
    output: telephonyResultSchemas.createVoiceSession,
  }),
  /** Deletes a pending callback. Allowed for its owner and for supervisors. */
  cancelCallback: defineCommand({access: 'agent', input: z.object({callbackId: idSchema})}),
  /** Sets the dueAt of a pending callback. Allowed for its owner and for supervisors. */
  rescheduleCallback: defineCommand({
    access: 'agent',
    input: z.object({callbackId: idSchema, dueAt: epochMsSchema}),
  }),
};

export type CallbackErrorCode = CallbackClaimBlock | 'callbackInPast';

export interface CallbackCollections {
  callbacks: Callback;
}
