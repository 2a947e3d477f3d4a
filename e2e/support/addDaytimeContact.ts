import type {StackWorkspace} from '@dev/stack/StackWorkspace';

/** Adds Lena Weber in a time zone where it is noon, within calling hours. Returns her number. */
export async function addDaytimeContact(workspace: StackWorkspace): Promise<string> {
  // The sign of an Etc zone is the opposite of its UTC offset.
  const hourOffset = new Date().getUTCHours() - 12;
  const timezone = `Etc/GMT${hourOffset < 0 ? '' : '+'}${hourOffset}`;
  const phone = await workspace.reserveCustomerNumber();
  await workspace.addContact({phone, timezone});
  return phone;
}
