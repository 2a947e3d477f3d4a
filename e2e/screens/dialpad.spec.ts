import {captureScreen, expect, test} from '../support';
import {getButton, openDialpad, pressDigits} from '../support/contacts';

test('dialpad without a number', async ({workspace, openPhone}) => {
  const page = await openDialpad(await openPhone(await workspace.addMember({role: 'admin'})));
  await expect(page.getByRole('status').getByText('Buy a number first')).toBeVisible();
  await captureScreen(page, 'dialpad/no-number');

  await pressDigits(page, '999');
  await captureScreen(page, 'dialpad/emergency');
});

test('dialpad states', async ({workspace, openPhone}) => {
  await workspace.addNumber();
  await workspace.addNumber({id: 'berlin', e164: '+493023125900', country: 'DE'});
  await workspace.addContact({phone: '+493023125101', company: 'Weber Logistik GmbH'});
  const phone = await openPhone(await workspace.addMember());
  const page = await openDialpad(phone);

  await getButton(page, 'Find a contact').click();
  await expect(getButton(page, /Lena Weber/)).toBeVisible();
  await captureScreen(page, 'dialpad/contact-picker');
  await getButton(page, /Lena Weber/).click();
  await expect(page.getByText('in Berlin')).toBeVisible();
  await captureScreen(page, 'dialpad/contact');

  await captureScreen(page, 'dialpad/caller-id', {
    openMenu: () => page.getByLabel(/^Caller ID/).click(),
    closeMenu: () => page.getByText('United Kingdom').click(),
  });

  await phone.setAirplaneMode(true);
  await captureScreen(page, 'dialpad/offline');
  await phone.setAirplaneMode(false);

  await phone.setPermission('microphone', 'blocked');
  await workspace.updateDocument('settings', 'current', {blockedCountries: ['DE']});
  await expect(page.getByText('blocked calls and texts')).toBeVisible();
  await captureScreen(page, 'dialpad/microphone-denied-and-blocked');
});
