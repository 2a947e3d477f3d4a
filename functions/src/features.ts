import {accountFeature} from './accounts';
import {billingFeature} from './billing';
import {callbackFeature} from './callbacks';
import {callFeature} from './calls';
import {campaignFeature} from './campaigns';
import {contactFeature} from './contacts';
import {dialerFeature} from './dialer';
import {integrationFeature} from './integrations';
import {ivrFeature} from './ivr';
import {kpiFeature} from './kpis';
import {messageFeature} from './messages';
import {monitoringFeature} from './monitoring';
import {numberFeature} from './numbers';
import {presenceFeature} from './presence';
import {queueFeature} from './queues';
import {reviewFeature} from './review';
import type {ServerFeature} from './server';
import {sessionFeature} from './session';
import {teamFeature} from './team';
import {voicemailFeature} from './voicemail';
import {workspaceFeature} from './workspace';

export const serverFeatures: ServerFeature[] = [
  accountFeature,
  billingFeature,
  callbackFeature,
  callFeature,
  campaignFeature,
  contactFeature,
  dialerFeature,
  integrationFeature,
  ivrFeature,
  kpiFeature,
  messageFeature,
  monitoringFeature,
  numberFeature,
  presenceFeature,
  queueFeature,
  reviewFeature,
  sessionFeature,
  teamFeature,
  voicemailFeature,
  workspaceFeature,
];
