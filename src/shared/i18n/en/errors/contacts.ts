import type {ContactErrorCode} from '@domain';

export const contactErrors: Record<ContactErrorCode, string> = {
  contactPhoneInUse: 'This number is already saved as {{name}}.',
  optOutByCustomer: 'They asked to stop. Only they can undo it, by texting START.',
  restrictionNeedsSupervisor: 'Only a supervisor or an admin can turn this off.',
  csvTooLarge: 'This file is over the {{limit}} MB limit. Split it and import each part.',
  csvTooManyRows: 'This file has more than {{limit, number}} rows. Split it and import each part.',
  csvNotUtf8:
    'This file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and try again.',
  csvEmpty: 'This file has no rows to import.',
  csvUnclosedQuote:
    'Row {{rowNumber, number}} opens a quotation mark and doesn’t close it. Fix that row and try again.',
  csvNoPhoneColumn:
    'We found no phone column in this file. Choose the column, or pick another file.',
};
