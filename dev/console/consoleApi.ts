import type {NumberCapabilities} from '@domain';

import type {LegSnapshot} from '../carrier/CarrierControlClient';
import type {AuthLink} from '../mail/authLinks';
import type {SentMail} from '../mail/FakeMailer';
import type {TrafficStatus} from '../traffic/TrafficSimulator';

export interface OwnedNumber {
  e164: string;
  workspaceName: string;
  targetName: string;
  capabilities: NumberCapabilities;
}

export interface CallParty {
  name: string;
  role: 'customer' | 'agent' | 'supervisor';
  leg: LegSnapshot;
}

export interface LiveCall {
  id: string;
  /** Null when the caller withholds their number. */
  customerPhone: string | null;
  /** Where the call is, such as "Waiting in Support". */
  description: string;
  customer: CallParty;
  /** The connected agent and supervisors. */
  members: CallParty[];
}

/** Each method is served at POST /api/{name}, with its parameters as a JSON array. */
export interface ConsoleApi {
  listOwnedNumbers(): Promise<OwnedNumber[]>;
  listLiveCalls(): Promise<LiveCall[]>;
  listInboxItems(): Promise<SentMail[]>;
  listAuthLinks(): Promise<AuthLink[]>;
  getTrafficStatus(): Promise<TrafficStatus>;
  setTrafficEnabled(isEnabled: boolean): Promise<void>;
  resetEmptyWorkspace(): Promise<void>;
}
