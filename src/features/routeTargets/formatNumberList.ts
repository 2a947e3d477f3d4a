import {formatPhone, type PhoneNumber} from '@domain';
import {i18n} from '@shared/i18n';

/** "+44 20 7946 0100 and 2 more". The "+2" of formatList would read as part of the number. */
export function formatNumberList([firstNumber, ...otherNumbers]: PhoneNumber[]): string {
  const phone = firstNumber ? formatPhone(firstNumber.e164) : '';
  const count = otherNumbers.length;
  return count > 0 ? i18n.t('routeTargets.numberList', {phone, count}) : phone;
}
