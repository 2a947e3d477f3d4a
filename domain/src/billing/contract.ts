import type {Plan} from './plan';

export const billingCommands = {};

export type BillingErrorCode = 'featureNotInPlan';

export interface BillingCollections {
  plan: Plan;
}
