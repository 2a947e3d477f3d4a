import {accounts} from './accounts';
import {alerts} from './alerts';
import {auth} from './auth';
import {businessHours} from './businessHours';
import {call} from './call';
import {callbacks} from './callbacks';
import {callDetail} from './callDetail';
import {campaigns} from './campaigns';
import {common} from './common';
import {contactImport} from './contactImport';
import {contacts} from './contacts';
import {dashboard} from './dashboard';
import {dialer} from './dialer';
import {dialpad} from './dialpad';
import {errors} from './errors';
import {formats} from './formats';
import {history} from './history';
import {home} from './home';
import {insights} from './insights';
import {integrations} from './integrations';
import {ivr} from './ivr';
import {keywords} from './keywords';
import {messages} from './messages';
import {monitor} from './monitor';
import {numbers} from './numbers';
import {onboarding} from './onboarding';
import {plan} from './plan';
import {presence} from './presence';
import {queueBoard} from './queueBoard';
import {queues} from './queues';
import {routeTargets} from './routeTargets';
import {settings} from './settings';
import {shell} from './shell';
import {team} from './team';
import {transfer} from './transfer';
import {validation} from './validation';
import {voicemail} from './voicemail';
import {workspace} from './workspace';

export const en = {
  accounts,
  alerts,
  auth,
  businessHours,
  call,
  callbacks,
  callDetail,
  campaigns,
  common,
  contactImport,
  contacts,
  dashboard,
  dialer,
  dialpad,
  errors,
  formats,
  history,
  home,
  insights,
  integrations,
  ivr,
  keywords,
  messages,
  monitor,
  numbers,
  onboarding,
  plan,
  presence,
  queueBoard,
  queues,
  routeTargets,
  settings,
  shell,
  team,
  transfer,
  validation,
  voicemail,
  workspace,
};
