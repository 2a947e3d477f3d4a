import type {SendWindowCheck} from '@domain';

import {listPossibleTimezones, resolveRecipientTimezones, type Recipient} from '../compliance';

/**
 * Returns the time zones to check for the recipient. Returns none, and so avoids the slow lookup,
 * while the send window is open in every zone that the lookup could return.
 */
export async function resolveSendTimezones(
  recipient: Recipient,
  fallbackTimezone: string,
  checkSendWindow: SendWindowCheck,
): Promise<string[]> {
  const possibleTimezones = recipient.timezone ? [] : listPossibleTimezones(recipient.phone);
  const isOpenInAllZones = possibleTimezones.length > 0 && !checkSendWindow(possibleTimezones);
  return isOpenInAllZones ? [] : resolveRecipientTimezones(recipient, fallbackTimezone);
}
