import {compact, groupBy, sumBy} from 'es-toolkit';

import type {AvailableNumber} from '@domain';
import {i18n} from '@shared/i18n';
import {formatMoney, getCountryName} from '@shared/utils';

export function formatCapabilities({capabilities: {voice, sms}}: AvailableNumber): string {
  if (voice && sms) {
    return i18n.t('numbers.capabilities.both');
  }
  return i18n.t(voice ? 'numbers.capabilities.voiceOnly' : 'numbers.capabilities.smsOnly');
}

/** "London, United Kingdom" */
export function formatLocation({locality, country}: AvailableNumber): string {
  return compact([locality, getCountryName(country)]).join(', ');
}

/** Sums each currency separately: "$3.00 + €2.00". */
export function formatMonthlyCost(...numbers: AvailableNumber[]): string {
  const costs = numbers.map(({monthlyCost}) => monthlyCost);
  return Object.entries(groupBy(costs, ({currency}) => currency))
    .map(([currency, amounts]) => {
      const totalMinorUnits = sumBy(amounts, ({minorUnits}) => minorUnits);
      return formatMoney(totalMinorUnits, currency);
    })
    .join(' + ');
}
