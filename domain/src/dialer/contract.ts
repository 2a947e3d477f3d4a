import {z} from 'zod';

import {defineCommand} from '../api/defineCommand';
import {outboundCallInputSchema} from '../calls/contract';
import {idSchema} from '../common';
import {telephonyResultSchemas} from '../telephony';
import type {DialerAgent} from './dialerAgent';
import type {DialerLead} from './dialerLead';
import {dialerSettingsSchema, type DialerSession} from './dialerSession';
import type {DialerStatus} from './dialerStatus';
import {leadListFieldsSchema, type LeadList} from './leadList';
import type {SaleModelState, SaleSample} from './salePrediction';

const leadListInput = z.object({leadListId: idSchema});
const sessionInput = z.object({sessionId: idSchema.max(64)});
const leadInput = z.object({leadId: idSchema});
const voiceSession = telephonyResultSchemas.createVoiceSession;

/** Commands that only stop or delete need no plan, so that they still work after a downgrade. */
export const dialerCommands = {
  /** Creates or replaces the list. The app generates leadListId. */
  saveLeadList: defineCommand({
    access: 'admin',
    paidFeature: 'dialer',
    workload: 'bulk',
    input: leadListInput.extend({fields: leadListFieldsSchema}),
  }),
  deleteLeadList: defineCommand({access: 'admin', input: leadListInput}),

  /** The app generates sessionId, so a repeated request creates nothing. */
  createDialerSession: defineCommand({
    access: 'admin',
    paidFeature: 'dialer',
    workload: 'bulk',
    input: sessionInput.extend({leadListId: idSchema, settings: dialerSettingsSchema}),
  }),
  updateDialerSession: defineCommand({
    access: 'admin',
    paidFeature: 'dialer',
    input: sessionInput.extend({changes: dialerSettingsSchema.partial()}),
  }),
  /** Pauses every agent in the session. */
  pauseDialerSession: defineCommand({access: 'admin', input: sessionInput}),
  finishDialerSession: defineCommand({access: 'admin', input: sessionInput}),
  deleteDialerSession: defineCommand({access: 'admin', workload: 'bulk', input: sessionInput}),

  startPreviewDialing: defineCommand({access: 'agent', paidFeature: 'dialer', input: sessionInput}),
  /** Dialing starts once the returned session's audio has connected. */
  startAutoDialing: defineCommand({
    access: 'agent',
    paidFeature: 'dialer',
    input: sessionInput,
    output: voiceSession,
  }),
  /** Replaces the member's standing leg between calls, after dropped audio or an app restart. */
  renewDialerLeg: defineCommand({
    access: 'agent',
    paidFeature: 'dialer',
    input: z.object({}),
    output: voiceSession,
  }),
  /** Unless isImmediate, the member first takes the calls that were placed for them. */
  pauseDialing: defineCommand({access: 'agent', input: z.object({isImmediate: z.boolean()})}),
  callLead: defineCommand({
    access: 'agent',
    paidFeature: 'dialer',
    input: leadInput.extend({callId: outboundCallInputSchema.shape.callId}),
    output: voiceSession,
  }),
  skipLead: defineCommand({access: 'agent', paidFeature: 'dialer', input: leadInput}),
};

export type DialerErrorCode =
  | 'leadListEmpty'
  | 'leadListTooLarge'
  | 'leadListInSession'
  | 'leadListInCampaign'
  | 'dialerSessionFinished'
  | 'dialerSessionActive'
  | 'dialerModeChanged'
  | 'dialerAgentUnavailable'
  | 'dialerNotStarted'
  | 'leadUnavailable'
  | 'leadOutsideCallingHours';

export interface DialerCollections {
  leadLists: LeadList;
  dialerSessions: DialerSession;
  dialerStatuses: DialerStatus;
  dialerLeads: DialerLead;
  dialerAgents: DialerAgent;
  saleSamples: SaleSample;
  saleModels: SaleModelState;
}
