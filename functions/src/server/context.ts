import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';

import type {Clock} from './Clock';
import type {TimerScheduler} from './TimerScheduler';
import type {SignInConfig} from '../accounts/signInConfig';
import type {Billing} from '../billing/Billing';
import type {CallObserver} from '../calls/CallObserver';
import type {CrmTransport} from '../integrations/engine/CrmTransport';
import type {Mailer} from '../mail/Mailer';
import type {Telephony} from '../telephony/Telephony';

export interface Logger {
  warn(message: string, details?: unknown): void;
  error(message: string, details?: unknown): void;
}

/** Everything that an entry point passes in. */
export interface ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  telephony: Telephony;
  crmTransport: CrmTransport;
  billing: Billing;
  mailer: Mailer;
  /** Read on use, so that an invalid configuration fails sign-in but no call. */
  getSignInConfig: () => SignInConfig;
  timerScheduler: TimerScheduler;
  clock: Clock;
  logger: Logger;
}

export interface ServerContext extends ServerDependencies {
  callObservers: CallObserver[];
  /** Identifies one server instance. defineInstanceState keys in-memory state on it. */
  instanceKey: object;
}

export interface WorkspaceContext extends ServerContext {
  workspaceId: string;
}
