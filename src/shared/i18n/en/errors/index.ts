import type {ErrorCode} from '@domain';

import {accountErrors} from './accounts';
import {apiErrors} from './api';
import {billingErrors} from './billing';
import {callbackErrors} from './callbacks';
import {callErrors} from './calls';
import {campaignErrors} from './campaigns';
import {clientErrors} from './client';
import {complianceErrors} from './compliance';
import {contactErrors} from './contacts';
import {dialerErrors} from './dialer';
import {integrationErrors} from './integrations';
import {ivrErrors} from './ivr';
import {messageErrors} from './messages';
import {monitoringErrors} from './monitoring';
import {numberErrors} from './numbers';
import {presenceErrors} from './presence';
import {queueErrors} from './queues';
import {sessionErrors} from './session';
import {teamErrors} from './team';
import {workspaceErrors} from './workspace';

export const errors = {
  ...accountErrors,
  ...apiErrors,
  ...billingErrors,
  ...callbackErrors,
  ...callErrors,
  ...campaignErrors,
  ...clientErrors,
  ...complianceErrors,
  ...contactErrors,
  ...dialerErrors,
  ...integrationErrors,
  ...ivrErrors,
  ...messageErrors,
  ...monitoringErrors,
  ...numberErrors,
  ...presenceErrors,
  ...queueErrors,
  ...sessionErrors,
  ...teamErrors,
  ...workspaceErrors,
} satisfies Record<ErrorCode, string>;
