import type {BillingErrorCode} from '@domain';

export const billingErrors: Record<BillingErrorCode, string> = {
  featureNotInPlan: 'Your plan doesn’t include this. An admin can change it in Settings.',
  purchaseUnavailable: 'Plans can’t be bought in the app. Ask {{contactEmail}} to change yours.',
};
