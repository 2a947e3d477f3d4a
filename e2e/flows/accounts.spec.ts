import {buildIncorrectCode, extractCode} from '@dev/mail/oneTimeCodes';
import {TEST_PASSWORD} from '@dev/seed/testLogins';
import {DEV_SSO_DOMAIN} from '@dev/sso/devSsoClient';
import {getAdminServices} from '@dev/stack/adminServices';

import {expect, test, type Phone} from '../support';
import {
  addVirtualAuthenticator,
  advanceDeviceClock,
  choosePasswordlessMethod,
  fillField,
  openSignInMethods,
  signOut,
  signUp,
  waitForSmsCode,
} from '../support/accountSteps';
import {pressButton} from '../support/adminSteps';
import {submitSignIn} from '../support/agentSteps';
import {openPasswordResetLink, waitForMail} from '../support/mail';

const NEW_PASSWORD = 'a-new-password';

const getGreeting = ({page}: Phone) => page.getByRole('heading', {name: /, Maya$/});

test('a new user signs up, verifies the email and resets the password', async ({
  workspace,
  openPhone,
}) => {
  const email = `nina@${workspace.workspaceId}.example`;
  const phone = await openPhone(null);
  await signUp(phone, {name: 'Nina Castillo', email});
  await expect(phone.page.getByText(email)).toBeVisible();
  await pressButton(phone.page, 'Sign out');

  await fillField(phone, 'Work email', email);
  await pressButton(phone.page, 'Forgot password?');
  await pressButton(phone.page, 'Send reset link');
  await openPasswordResetLink(email, NEW_PASSWORD);
  await pressButton(phone.page, 'Back to sign in');

  await submitSignIn(phone, email, TEST_PASSWORD);
  await expect(phone.page.getByRole('alert')).toContainText('don’t match');
  await submitSignIn(phone, email, NEW_PASSWORD);
  await expect(phone.page.getByRole('button', {name: 'Sign out'})).toBeVisible();
});

test('an emailed code signs in, and the agent verifies a number', async ({
  workspace,
  openPhone,
  carrier,
}) => {
  const {email} = await workspace.addMember();
  const mobileNumber = await workspace.reserveCustomerNumber();
  const phone = await openPhone(null);

  await fillField(phone, 'Work email', email);
  await choosePasswordlessMethod(phone, 'Email me a code');
  await pressButton(phone.page, 'Send code');
  const code = extractCode((await waitForMail(email)).text);
  await fillField(phone, '6-digit code', buildIncorrectCode(code));
  await expect(phone.page.getByRole('alert')).toContainText('That code isn’t right');
  await fillField(phone, '6-digit code', code);

  await openSignInMethods(phone);
  await phone.page.getByRole('button', {name: 'Add a mobile number'}).click();
  await fillField(phone, 'Mobile number', mobileNumber);
  await pressButton(phone.page, 'Send code');
  await fillField(phone, '6-digit code', await waitForSmsCode(carrier, mobileNumber));
  await expect(phone.page.getByText('Verified')).toBeVisible();
});

test('an SMS code signs in, and a later password change needs a confirmation', async ({
  workspace,
  openPhone,
  carrier,
  runCommand,
}) => {
  const {id, email} = await workspace.addMember();
  const phoneNumber = await workspace.reserveCustomerNumber();
  await getAdminServices().auth.updateUser(id, {phoneNumber});
  const phone = await openPhone(null);

  await choosePasswordlessMethod(phone, 'Text me a code');
  await fillField(phone, 'Mobile number', phoneNumber);
  await pressButton(phone.page, 'Send code');
  await fillField(phone, '6-digit code', await waitForSmsCode(carrier, phoneNumber));

  await openSignInMethods(phone);
  const passwordRow = phone.page.getByRole('button', {name: 'Change password'});
  await expect(passwordRow).toBeVisible();
  await advanceDeviceClock(phone);
  await passwordRow.click();
  await fillField(phone, 'Current password', TEST_PASSWORD);
  await pressButton(phone.page, 'Confirm');
  await fillField(phone, 'New password', NEW_PASSWORD);
  await pressButton(phone.page, 'Save password');

  await expect(phone.page.getByLabel('New password')).toBeHidden();
  expect(await runCommand({email, password: NEW_PASSWORD}, 'listMemberships', {})).toHaveLength(1);
});

test('SSO refuses an address outside the company, then signs in', async ({
  workspace,
  openPhone,
}) => {
  const {email} = await workspace.addMember({email: `${workspace.workspaceId}@${DEV_SSO_DOMAIN}`});
  const phone = await openPhone(null);
  const providerPage = phone.page.getByTitle('Web view').contentFrame();
  await fillField(phone, 'Work email', email);
  await pressButton(phone.page, 'Continue with SSO');

  await pressButton(phone.page, 'Continue');
  await providerPage.getByLabel('Email').fill('maya@contoso.example');
  await providerPage.getByRole('button', {name: 'Allow'}).click();
  await expect(phone.page.getByRole('alert')).toContainText('Use your work account');

  await pressButton(phone.page, 'Continue');
  await providerPage.getByRole('button', {name: 'Allow'}).click();
  await expect(getGreeting(phone)).toBeVisible();
});

test('deleting the account signs out and leaves the workspace', async ({workspace, openPhone}) => {
  await workspace.addMember({name: 'Alex Morgan', role: 'admin'});
  const phone = await openPhone(await workspace.addMember());
  await openSignInMethods(phone);

  await phone.page.getByRole('button', {name: 'Delete account'}).click();
  await pressButton(phone.page, 'Delete my account');
  await pressButton(phone.page, 'Delete');

  await expect(phone.page.getByLabel('Work email')).toBeVisible();
  expect(await workspace.listDocuments('users')).toMatchObject([{role: 'admin'}]);
});

test('a passkey signs in until it is removed', async ({workspace, openPhone}) => {
  const phone = await openPhone(await workspace.addMember());
  const removeButton = phone.page.getByRole('button', {name: 'Remove passkey'});
  await addVirtualAuthenticator(phone);
  await openSignInMethods(phone);
  await phone.page.getByRole('button', {name: 'Add a passkey'}).click();
  await expect(removeButton).toBeVisible();
  await signOut(phone);

  await choosePasswordlessMethod(phone, 'Use a passkey');
  await expect(getGreeting(phone)).toBeVisible();

  await openSignInMethods(phone);
  await removeButton.click();
  await pressButton(phone.page, 'Remove');
  await expect(phone.page.getByText('Passkey removed')).toBeVisible();
  await signOut(phone);
  await choosePasswordlessMethod(phone, 'Use a passkey');
  await expect(phone.page.getByText('no longer on your account')).toBeVisible();
});
