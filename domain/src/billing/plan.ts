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
