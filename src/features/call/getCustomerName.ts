import {formatPhone, type Call} from '@domain';
import {i18n} from '@shared/i18n';

/** Returns the contact's name, else the formatted number, else "Withheld number". */
export function getCustomerName({
  contactName,
  customerPhone,
}: Pick<Call, 'contactName' | 'customerPhone'>): string {
  return (
    contactName ?? (customerPhone ? formatPhone(customerPhone) : i18n.t('common.withheldNumber'))
  );
}
