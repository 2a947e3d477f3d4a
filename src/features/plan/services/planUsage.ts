import {compact, difference} from 'es-toolkit';

import type {Plan, PlanOffer} from '@domain';
import {i18n} from '@shared/i18n';
import {formatMoney} from '@shared/utils';

/** The used amount of each limit. */
export type PlanUsage = Plan['limits'];

export function exceedsPlan(usage: PlanUsage, {limits}: Plan): boolean {
  return usage.seatCount > limits.seatCount || usage.numberCount > limits.numberCount;
}

export function formatMonthlyPrice({monthlyPrice}: PlanOffer): string {
  return formatMoney(monthlyPrice.minorUnits, monthlyPrice.currency);
}

export function describePlanChange(currentPlan: Plan, offer: PlanOffer, usage: PlanUsage): string {
  const features = difference(currentPlan.features, offer.features)
    .map(feature => i18n.t(`plan.features.${feature}`))
    .join(', ');
  const isOverLimit = exceedsPlan(usage, offer);
  return compact([
    i18n.t('plan.confirmPrice', {price: formatMonthlyPrice(offer)}),
    features && i18n.t('plan.confirmLostFeatures', {features}),
    isOverLimit && i18n.t('plan.confirmOverLimit'),
    (features || isOverLimit) && i18n.t('plan.confirmDataKept'),
  ]).join(' ');
}
