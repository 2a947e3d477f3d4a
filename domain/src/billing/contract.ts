import {z} from 'zod';

import {defineCommand} from '../api/defineCommand';
import {idSchema} from '../common';
import {planSchema, type Plan, type PlanCatalog} from './plan';

export const billingCommands = {
  getPlanCatalog: defineCommand({
    access: 'admin',
    input: z.object({}),
    output: z.custom<PlanCatalog>(),
  }),
  purchasePlan: defineCommand({
    access: 'admin',
    input: z.object({planId: idSchema}),
    output: planSchema,
  }),
  restorePlan: defineCommand({access: 'admin', input: z.object({}), output: planSchema}),
};

export type BillingErrorCode = 'featureNotInPlan' | 'purchaseUnavailable';

export interface BillingCollections {
  plan: Plan;
}
