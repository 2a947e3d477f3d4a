import {z} from 'zod';

import {
  CommandError,
  idSchema,
  planOfferSchema,
  planSchema,
  TRIAL_PLAN,
  type Plan,
  type PlanCatalog,
} from '@domain';

import type {Billing} from './Billing';

const billingConfigSchema = z.strictObject({
  contactEmail: z.email(),
  plans: z.array(planOfferSchema.extend({workspaceIds: z.array(idSchema)})),
});

/** Billing without a vendor: the operator's configuration lists the plans and who has each. */
export class ConfiguredBilling implements Billing {
  private parsedConfig?: z.infer<typeof billingConfigSchema>;

  constructor(private readonly configJson: string) {}

  /** Parsed on first use, so that an invalid configJson fails billing only, and never a call. */
  private get config() {
    this.parsedConfig ??= billingConfigSchema.parse(JSON.parse(this.configJson));
    return this.parsedConfig;
  }

  get catalog(): PlanCatalog {
    const {contactEmail, plans} = this.config;
    // Parsing strips workspaceIds, which must not reach other workspaces.
    return {contactEmail, offers: plans.map(plan => planOfferSchema.parse(plan))};
  }

  async getPlan(workspaceId: string): Promise<Plan> {
    const plan = this.config.plans.find(({workspaceIds}) => workspaceIds.includes(workspaceId));
    return plan ? planSchema.parse(plan) : TRIAL_PLAN;
  }

  async purchase(_workspaceId: string, planId: string): Promise<Plan> {
    const {contactEmail} = this.config;
    const message = `Plan ${planId} can only be assigned in BILLING_CONFIG`;
    throw new CommandError('purchaseUnavailable', message, {contactEmail});
  }

  restore(workspaceId: string): Promise<Plan> {
    return this.getPlan(workspaceId);
  }
}
