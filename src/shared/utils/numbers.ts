import {memoize} from 'es-toolkit';

import {LOCALE} from '../i18n';

/** Shown in place of a figure that has no data. */
export const NO_DATA = '–';

export type OptionalNumber = number | null | undefined;

const countFormat = new Intl.NumberFormat(LOCALE, {maximumFractionDigits: 1});

const getCurrencyFormat = memoize(
  (currency: string) => new Intl.NumberFormat(LOCALE, {style: 'currency', currency}),
);

export function isFiniteNumber(value: OptionalNumber): value is number {
  return Number.isFinite(value);
}

export function formatCount(count: OptionalNumber): string {
  return isFiniteNumber(count) ? countFormat.format(count) : NO_DATA;
}

/** Formats a ratio from 0 to 1. */
export function formatPercent(ratio: OptionalNumber, fractionDigits = 0): string {
  return isFiniteNumber(ratio) ? `${(ratio * 100).toFixed(fractionDigits)}%` : NO_DATA;
}

export function formatMoney(minorUnits: number, currency: string): string {
  const currencyFormat = getCurrencyFormat(currency);
  const {maximumFractionDigits = 2} = currencyFormat.resolvedOptions();
  return currencyFormat.format(minorUnits / 10 ** maximumFractionDigits);
}
