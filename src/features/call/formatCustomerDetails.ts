import {formatPhone, getPhoneCountry, type Call} from '@domain';
import {getCountryName, joinDetails} from '@shared/utils';

/** Returns the number and its country, omitting a number that getCustomerName already shows. */
export function formatCustomerDetails({contactName, customerPhone}: Call): string {
  if (!customerPhone) {
    return '';
  }
  const country = getPhoneCountry(customerPhone);
  return joinDetails(contactName && formatPhone(customerPhone), country && getCountryName(country));
}
