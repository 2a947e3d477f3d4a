import type {AppFeature} from '@core/registry';
import {accountsFeature, type AccountsRoutes} from '@features/accounts';
import {alertsFeature, type AlertsRoutes} from '@features/alerts';
import {authFeature, type AuthRoutes} from '@features/auth';
import {businessHoursFeature, type BusinessHoursRoutes} from '@features/businessHours';
import {callFeature, type CallRoutes} from '@features/call';
import {callbacksFeature, type CallbacksRoutes} from '@features/callbacks';
import {callDetailFeature, type CallDetailRoutes} from '@features/callDetail';
import {callsTabFeature, type CallsTabRoutes} from '@features/callsTab';
import {campaignsFeature, type CampaignsRoutes} from '@features/campaigns';
import {contactImportFeature, type ContactImportRoutes} from '@features/contactImport';
import {contactsFeature, type ContactsRoutes} from '@features/contacts';
import {dashboardFeature, type DashboardRoutes} from '@features/dashboard';
import {dialerFeature, type DialerRoutes} from '@features/dialer';
import {dialpadFeature, type DialpadRoutes} from '@features/dialpad';
import {historyFeature, type HistoryRoutes} from '@features/history';
import {homeFeature, type HomeRoutes} from '@features/home';
import {insightsFeature, type InsightsRoutes} from '@features/insights';
import {integrationsFeature, type IntegrationsRoutes} from '@features/integrations';
import {ivrFeature, type IvrRoutes} from '@features/ivr';
import {keywordsFeature, type KeywordsRoutes} from '@features/keywords';
import {messagesFeature, type MessagesRoutes} from '@features/messages';
import {monitorFeature, type MonitorRoutes} from '@features/monitor';
import {numbersFeature, type NumbersRoutes} from '@features/numbers';
import {onboardingFeature, type OnboardingRoutes} from '@features/onboarding';
import {planFeature, type PlanRoutes} from '@features/plan';
import {presenceFeature, type PresenceRoutes} from '@features/presence';
import {queueBoardFeature, type QueueBoardRoutes} from '@features/queueBoard';
import {queuesFeature, type QueuesRoutes} from '@features/queues';
import {settingsFeature, type SettingsRoutes} from '@features/settings';
import {teamFeature, type TeamRoutes} from '@features/team';
import {transferFeature, type TransferRoutes} from '@features/transfer';
import {voicemailFeature, type VoicemailRoutes} from '@features/voicemail';
import {workspaceFeature, type WorkspaceRoutes} from '@features/workspace';

/** The order is that of tab segments, Home sections, banners and Settings rows. */
export const appFeatures: AppFeature[] = [
  authFeature,
  accountsFeature,
  callFeature,
  presenceFeature,
  homeFeature,
  onboardingFeature,
  dashboardFeature,
  callsTabFeature,
  queueBoardFeature,
  callbacksFeature,
  monitorFeature,
  historyFeature,
  callDetailFeature,
  dialerFeature,
  voicemailFeature,
  dialpadFeature,
  transferFeature,
  contactsFeature,
  contactImportFeature,
  messagesFeature,
  campaignsFeature,
  insightsFeature,
  alertsFeature,
  numbersFeature,
  ivrFeature,
  queuesFeature,
  businessHoursFeature,
  keywordsFeature,
  workspaceFeature,
  teamFeature,
  integrationsFeature,
  planFeature,
  settingsFeature,
];

export type FeatureRoutes = AuthRoutes &
  AccountsRoutes &
  CallRoutes &
  PresenceRoutes &
  HomeRoutes &
  OnboardingRoutes &
  DashboardRoutes &
  CallsTabRoutes &
  QueueBoardRoutes &
  CallbacksRoutes &
  MonitorRoutes &
  HistoryRoutes &
  CallDetailRoutes &
  DialerRoutes &
  VoicemailRoutes &
  DialpadRoutes &
  TransferRoutes &
  ContactsRoutes &
  ContactImportRoutes &
  MessagesRoutes &
  CampaignsRoutes &
  InsightsRoutes &
  AlertsRoutes &
  NumbersRoutes &
  IvrRoutes &
  QueuesRoutes &
  BusinessHoursRoutes &
  KeywordsRoutes &
  WorkspaceRoutes &
  TeamRoutes &
  IntegrationsRoutes &
  PlanRoutes &
  SettingsRoutes;
