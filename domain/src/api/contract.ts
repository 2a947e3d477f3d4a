import type {ApiErrorCode} from './CommandError';
import {accountCommands, type AccountErrorCode} from '../accounts/contract';
import {billingCommands, type BillingCollections, type BillingErrorCode} from '../billing/contract';
import {
  callbackCommands,
  type CallbackCollections,
  type CallbackErrorCode,
} from '../callbacks/contract';
import {callCommands, type CallCollections, type CallErrorCode} from '../calls/contract';
import {
  campaignCommands,
  type CampaignCollections,
  type CampaignErrorCode,
} from '../campaigns/contract';
import {type ComplianceCollections, type ComplianceErrorCode} from '../compliance/contract';
import {
  contactCommands,
  type ContactCollections,
  type ContactErrorCode,
} from '../contacts/contract';
import {dialerCommands, type DialerCollections, type DialerErrorCode} from '../dialer/contract';
import {
  integrationCommands,
  type IntegrationCollections,
  type IntegrationErrorCode,
} from '../integrations/contract';
import {ivrCommands, type IvrCollections, type IvrErrorCode} from '../ivr/contract';
import {type KpiCollections} from '../kpis/contract';
import {
  messageCommands,
  type MessageCollections,
  type MessageErrorCode,
} from '../messages/contract';
import {
  monitoringCommands,
  type MonitoringCollections,
  type MonitoringErrorCode,
} from '../monitoring/contract';
import {numberCommands, type NumberCollections, type NumberErrorCode} from '../numbers/contract';
import {
  presenceCommands,
  type PresenceCollections,
  type PresenceErrorCode,
} from '../presence/contract';
import {queueCommands, type QueueCollections, type QueueErrorCode} from '../queues/contract';
import {reviewCommands, type ReviewCollections} from '../review/contract';
import {sessionCommands, type SessionErrorCode} from '../session/contract';
import {teamCommands, type TeamCollections, type TeamErrorCode} from '../team/contract';
import {voicemailCommands, type VoicemailCollections} from '../voicemail/contract';
import {
  workspaceCommands,
  type SettingsCollections,
  type WorkspaceErrorCode,
} from '../workspace/contract';

/** Every command that the app can send, by name. */
export const commandTable = {
  ...accountCommands,
  ...billingCommands,
  ...callbackCommands,
  ...callCommands,
  ...campaignCommands,
  ...contactCommands,
  ...dialerCommands,
  ...integrationCommands,
  ...ivrCommands,
  ...messageCommands,
  ...monitoringCommands,
  ...numberCommands,
  ...presenceCommands,
  ...queueCommands,
  ...reviewCommands,
  ...sessionCommands,
  ...teamCommands,
  ...voicemailCommands,
  ...workspaceCommands,
};

export type ErrorCode =
  | ApiErrorCode
  | AccountErrorCode
  | BillingErrorCode
  | CallbackErrorCode
  | CallErrorCode
  | CampaignErrorCode
  | ComplianceErrorCode
  | ContactErrorCode
  | DialerErrorCode
  | IntegrationErrorCode
  | IvrErrorCode
  | MessageErrorCode
  | MonitoringErrorCode
  | NumberErrorCode
  | PresenceErrorCode
  | QueueErrorCode
  | SessionErrorCode
  | TeamErrorCode
  | WorkspaceErrorCode;

/** Maps each collection under workspaces/{workspaceId} to its document type. */
export type WorkspaceCollections = BillingCollections &
  CallbackCollections &
  CallCollections &
  CampaignCollections &
  ComplianceCollections &
  ContactCollections &
  DialerCollections &
  IntegrationCollections &
  IvrCollections &
  KpiCollections &
  MessageCollections &
  MonitoringCollections &
  NumberCollections &
  PresenceCollections &
  QueueCollections &
  ReviewCollections &
  TeamCollections &
  VoicemailCollections &
  SettingsCollections;

export type CollectionName = keyof WorkspaceCollections;
