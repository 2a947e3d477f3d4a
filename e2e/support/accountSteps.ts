import {expect} from '@playwright/test';

import type {CarrierControlClient} from '@dev/carrier/CarrierControlClient';
import {extractCode} from '@dev/mail/oneTimeCodes';
import {TEST_PASSWORD} from '@dev/seed/testLogins';
import {MINUTE_MS} from '@domain';

import {pressButton} from './adminSteps';
import {openVerificationLink} from './mail';
import type {Phone} from './Phone';

/** Screens lower in the stack stay in the page, with fields of the same label. */
export function fillField({page}: Phone, label: string, text: string): Promise<void> {
  return page.getByLabel(label, {exact: true}).filter({visible: true}).fill(text);
}

export async function submitSignUp(phone: Phone, {name, email}: {name: string; email: string}) {
  await fillField(phone, 'Your name', name);
  await fillField(phone, 'Work email', email);
  await fillField(phone, 'Password', TEST_PASSWORD);
  await pressButton(phone.page, 'Create account');
}

/** Goes from Sign in to the workspace picker as a new, verified account with TEST_PASSWORD. */
export async function signUp(phone: Phone, details: {name: string; email: string}): Promise<void> {
  await pressButton(phone.page, 'Create a workspace');
  await submitSignUp(phone, details);
  await openVerificationLink(details.email);
  await expect(phone.page.getByRole('heading', {name: 'Verify your email'})).toBeHidden();
}

export async function choosePasswordlessMethod(phone: Phone, name: string): Promise<void> {
  await pressButton(phone.page, 'Use a code or a passkey');
  await phone.page.getByRole('button', {name}).click();
}

export async function openSignInMethods(phone: Phone): Promise<void> {
  await phone.openTab('Settings');
  await phone.page.getByRole('button', {name: 'Sign-in methods'}).click();
}

/** Starts on a screen that Settings opened. */
export async function signOut(phone: Phone): Promise<void> {
  await pressButton(phone.page, 'Back');
  await phone.page.getByRole('button', {name: 'Sign out'}).click();
  await phone.page.getByRole('button', {name: 'Sign out', disabled: false}).click();
}

export async function waitForSmsCode(
  carrier: CarrierControlClient,
  phone: string,
): Promise<string> {
  await expect.poll(() => carrier.listMessages({phone}), `SMS to ${phone}`).not.toEqual([]);
  return extractCode((await carrier.listMessages({phone})).at(-1)!.body);
}

export async function addVirtualAuthenticator({page}: Phone): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Makes the sign-in look 10 minutes old to the app, until a response corrects its clock offset. */
export function advanceDeviceClock({page}: Phone): Promise<void> {
  return page.evaluate(offsetMs => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + offsetMs;
  }, 10 * MINUTE_MS);
}
