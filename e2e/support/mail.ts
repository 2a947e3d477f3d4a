import {expect} from '@playwright/test';

import {FakeMailer, type SentMail} from '@dev/mail/FakeMailer';
import {listAuthLinks, type AuthLink} from '@dev/mail/listAuthLinks';
import {getAdminServices} from '@dev/stack/adminServices';
import {readDevConfig} from '@dev/stack/environment';

/** Waits until email has mail, and returns the newest. */
export async function waitForMail(email: string): Promise<SentMail> {
  const listMail = () => new FakeMailer(getAdminServices().firestore).listMail(email);
  await expect.poll(listMail, `mail to ${email}`).not.toEqual([]);
  return (await listMail())[0]!;
}

async function openAuthLink(email: string, requestType: AuthLink['requestType'], query = {}) {
  const findLink = async () =>
    (await listAuthLinks(readDevConfig())).find(
      link => link.email === email && link.requestType === requestType,
    );
  await expect.poll(findLink, `${requestType} link for ${email}`).toBeDefined();
  const response = await fetch(`${(await findLink())!.oobLink}&${new URLSearchParams(query)}`);
  expect(response.status).toBe(200);
}

export function openVerificationLink(email: string): Promise<void> {
  return openAuthLink(email, 'VERIFY_EMAIL');
}

export function openPasswordResetLink(email: string, newPassword: string): Promise<void> {
  return openAuthLink(email, 'PASSWORD_RESET', {newPassword});
}
