import {expect} from '@playwright/test';

import {listAuthLinks, openAuthLink, type AuthLink} from '@dev/mail/authLinks';
import {FakeMailer, type SentMail} from '@dev/mail/FakeMailer';
import {getAdminServices} from '@dev/stack/adminServices';
import {readDevConfig} from '@dev/stack/environment';

/** Waits until email has mail, and returns the newest. */
export async function waitForMail(email: string): Promise<SentMail> {
  const listMail = () => new FakeMailer(getAdminServices().firestore).listMail(email);
  await expect.poll(listMail, `mail to ${email}`).not.toEqual([]);
  return (await listMail())[0]!;
}

async function waitForAuthLink(email: string, requestType: AuthLink['requestType']) {
  const findLink = async () =>
    (await listAuthLinks(readDevConfig())).find(
      link => link.email === email && link.requestType === requestType,
    );
  await expect.poll(findLink, `${requestType} link for ${email}`).toBeDefined();
  return (await findLink())!;
}

export async function openVerificationLink(email: string): Promise<void> {
  await openAuthLink(await waitForAuthLink(email, 'VERIFY_EMAIL'));
}

export async function openPasswordResetLink(email: string, newPassword: string): Promise<void> {
  await openAuthLink(await waitForAuthLink(email, 'PASSWORD_RESET'), {newPassword});
}
