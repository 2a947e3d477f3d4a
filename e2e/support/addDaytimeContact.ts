import type {StackWorkspace} from '@dev/stack/StackWorkspace';

import {getNoonTimezone} from './timezones';

/** Adds Lena Weber in a time zone where it is noon, within calling hours. Returns her number. */
export async function addDaytimeContact(workspace: StackWorkspace): Promise<string> {
  const phone = await workspace.reserveCustomerNumber();
  await workspace.addContact({phone, timezone: getNoonTimezone()});
  return phone;
}
