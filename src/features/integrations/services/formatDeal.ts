import type {CrmDeal} from '@domain';
import {i18n, LOCALE} from '@shared/i18n';
import {formatInstant, joinDetails} from '@shared/utils';

/** CRMs allow custom currency codes, which Intl refuses. */
const ISO_CURRENCY_PATTERN = /^[A-Z]{3}$/;

export function formatDealAmount({amount, currency}: CrmDeal): string | null {
  if (amount === null) {
    return null;
  }
  return new Intl.NumberFormat(LOCALE, {
    ...(currency && ISO_CURRENCY_PATTERN.test(currency) && {style: 'currency', currency}),
    minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
    maximumFractionDigits: 2,
  }).format(amount);
}

export function formatDealDetails({stage, closeDate}: CrmDeal, today: string): string {
  if (closeDate === null) {
    return stage ?? '';
  }
  const isThisYear = closeDate.startsWith(today.slice(0, 4));
  const date = formatInstant(
    Date.parse(closeDate),
    'UTC',
    isThisYear ? 'shortDate' : 'dateWithYear',
  );
  return joinDetails(stage, closeDate >= today ? i18n.t('integrations.card.closes', {date}) : date);
}
