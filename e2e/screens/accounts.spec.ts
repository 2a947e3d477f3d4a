import {buildIncorrectCode, extractCode} from '@dev/mail/oneTimeCodes';
import {DEV_SSO_DOMAIN} from '@dev/sso/devSsoClient';

import {captureScreen, expect, test, type Phone} from '../support';
import {
  addVirtualAuthenticator,
  advanceDeviceClock,
  choosePasswordlessMethod,
  fillField,
  openSignInMethods,
  submitSignUp,
  waitForSmsCode,
} from '../support/accountSteps';
import {pressButton} from '../support/adminSteps';
import {waitForMail} from '../support/mail';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Montgomery';

async function captureWithText({page}: Phone, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
  await captureScreen(page, `accounts/${name}`);
}

test('sign-up and password reset', async ({workspace, openPhone}) => {
  const email = `maximiliana.featherstonehaugh@${workspace.workspaceId}.example`;
  const phone = await openPhone(null);

  await pressButton(phone.page, 'Forgot password?');
  await captureWithText(phone, 'Reset your password', 'reset');
  await fillField(phone, 'Work email', email);
  await pressButton(phone.page, 'Send reset link');
  await captureWithText(phone, 'Check your email', 'reset-sent');
  await pressButton(phone.page, 'Back to sign in');

  await pressButton(phone.page, 'Create a workspace');
  await fillField(phone, 'Your name', LONG_NAME);
  await fillField(phone, 'Password', 'short');
  await pressButton(phone.page, 'Create account');
  await captureWithText(phone, 'Use at least 8', 'sign-up-invalid');
  await submitSignUp(phone, {name: LONG_NAME, email});
  await captureWithText(phone, 'Link sent', 'verify-email');
});

test('codes and SSO', async ({workspace, openPhone}) => {
  const {email} = await workspace.addMember();
  const phone = await openPhone(null);
  await fillField(phone, 'Work email', email);
  await pressButton(phone.page, 'Use a code or a passkey');
  await captureWithText(phone, 'Text me a code', 'passwordless');

  await phone.page.getByRole('button', {name: 'Text me a code'}).click();
  await phone.setAirplaneMode(true);
  await fillField(phone, 'Mobile number', '+49 171 3920012');
  await pressButton(phone.page, 'Send code');
  await captureWithText(phone, 'Can’t reach Dialtide', 'code-offline');
  await phone.setAirplaneMode(false);
  await pressButton(phone.page, 'Back');

  await choosePasswordlessMethod(phone, 'Email me a code');
  await pressButton(phone.page, 'Send code');
  const code = extractCode((await waitForMail(email)).text);
  await fillField(phone, '6-digit code', buildIncorrectCode(code));
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await fillField(phone, '6-digit code', code.slice(0, 3));
  await captureWithText(phone, 'isn’t right', 'code-incorrect');
  await pressButton(phone.page, 'Back');

  await pressButton(phone.page, 'Continue with SSO');
  await pressButton(phone.page, 'Continue');
  await captureWithText(phone, 'SSO isn’t set up', 'sso-refused');
  await fillField(phone, 'Work email', `maya@${DEV_SSO_DOMAIN}`);
  await pressButton(phone.page, 'Continue');
  await expect(phone.page.getByTitle('Web view').contentFrame().getByText('Allow')).toBeVisible();
  await captureScreen(phone.page, 'accounts/sso-provider');
});

test('sign-in methods', async ({workspace, openPhone, carrier}) => {
  const mobileNumber = await workspace.reserveCustomerNumber();
  const phone = await openPhone(await workspace.addMember({name: LONG_NAME}));
  const {page} = phone;
  await phone.openTab('Settings');
  await phone.setAirplaneMode(true);
  await openSignInMethods(phone);
  await captureWithText(phone, 'Can’t reach Dialtide', 'methods-offline');
  await phone.setAirplaneMode(false);
  await captureWithText(phone, 'Add a passkey', 'methods-initial');

  // captureScreen detaches a CDP session, which removes virtual authenticators.
  await addVirtualAuthenticator(phone);
  await page.getByRole('button', {name: 'Add a passkey'}).click();
  await expect(page.getByRole('button', {name: 'Remove passkey'})).toBeVisible();
  await page.getByRole('button', {name: 'Add a mobile number'}).click();
  await fillField(phone, 'Mobile number', '0171 39200');
  await pressButton(phone.page, 'Send code');
  await captureWithText(phone, 'Enter a valid phone number', 'phone-invalid');
  await fillField(phone, 'Mobile number', mobileNumber);
  await pressButton(phone.page, 'Send code');
  await captureWithText(phone, 'Verify number', 'phone-code');
  await fillField(phone, '6-digit code', await waitForSmsCode(carrier, mobileNumber));
  await captureWithText(phone, 'Verified', 'methods');
});

test('confirmation and password', async ({workspace, openPhone}) => {
  const member = await workspace.addMember();
  const phone = await openPhone(member);
  const passwordRow = phone.page.getByRole('button', {name: 'Change password'});
  await openSignInMethods(phone);
  await expect(passwordRow).toBeVisible();
  await advanceDeviceClock(phone);
  await passwordRow.click();
  await captureWithText(phone, 'Confirm it’s you', 'confirm');

  await pressButton(phone.page, 'Email me a code');
  await captureWithText(phone, 'just emailed you', 'confirm-code');
  await fillField(phone, '6-digit code', extractCode((await waitForMail(member.email)).text));
  await captureWithText(phone, 'New password', 'password');
});

test('account deletion', async ({workspace, openPhone}) => {
  const phone = await openPhone(await workspace.addMember({name: LONG_NAME}));
  await openSignInMethods(phone);
  await phone.page.getByRole('button', {name: 'Delete account'}).click();
  await captureWithText(phone, 'Your sign-in is erased', 'delete');
});
