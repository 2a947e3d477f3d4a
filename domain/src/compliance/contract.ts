import type {PhoneConsent} from './consent';
import type {DestinationBlock} from './destinations';

export type ComplianceErrorCode =
  DestinationBlock | 'doNotCall' | 'dailyCallLimitReached' | 'dailyMessageLimitReached';

/** Outbound volume, stored under the ISO date in the workspace time zone. */
export interface DailyUsage {
  callCount?: number;
  messageCount?: number;
}

export interface ComplianceCollections {
  phoneConsents: PhoneConsent;
  dailyUsage: DailyUsage;
}
