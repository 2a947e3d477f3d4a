import {z} from 'zod';

export const PAID_FEATURES = [
  'campaigns',
  'dialer',
  'integrations',
  'monitoring',
  'speechAnalytics',
] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

export const planSchema = z.object({
  id: z.string(),
  name: z.string(),
  features: z.array(z.enum(PAID_FEATURES)),
  limits: z.object({
    seatCount: z.int().positive(),
    numberCount: z.int().nonnegative(),
    dailyCallCount: z.int().nonnegative(),
    dailyMessageCount: z.int().nonnegative(),
  }),
});
export type Plan = z.infer<typeof planSchema>;

/** Small limits keep open sign-up from running up the carrier bill. */
export const TRIAL_PLAN: Plan = {
  id: 'trial',
  name: 'Trial',
  features: [...PAID_FEATURES],
  limits: {seatCount: 5, numberCount: 5, dailyCallCount: 100, dailyMessageCount: 200},
};

/** The number of workspaces that one email address can ever create. */
export const MAX_TRIAL_COUNT = 3;

export const planOfferSchema = planSchema.extend({
  monthlyPrice: z.object({
    minorUnits: z.int().nonnegative(),
    currency: z.string().regex(/^[A-Z]{3}$/),
  }),
});
export type PlanOffer = z.infer<typeof planOfferSchema>;

export interface PlanCatalog {
  offers: PlanOffer[];
  /** Whom to ask for a plan. Null if plans can be purchased in the app. */
  contactEmail: string | null;
}
