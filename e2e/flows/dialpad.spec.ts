import {formatPhone} from '@domain';

import {expect, test} from '../support';
import {getButton, openDialpad, pressDigits} from '../support/contacts';
import {findTimezone} from '../support/timezones';

const BERLIN_NUMBER = '+493023125905';
const CONTACT_PHONE = '+493023125906';

test(
  'an admin without a number buys one from the Dialpad',
  {tag: '@acceptance-1'},
  async ({workspace, openPhone}) => {
    const phone = await openPhone(await workspace.addMember({role: 'admin'}));
    const page = await openDialpad(phone);
    await expect(page.getByRole('status').getByText('Buy a number first')).toBeVisible();

    await getButton(page, 'Buy a number').click();
    // Other flows on this stack buy the first offer.
    await getButton(page, /^\+44/).nth(3).click();
    await getButton(page, /^Buy for/).click();
    await expect
      .poll(() => workspace.listDocuments('numbers'))
      .toMatchObject([{country: 'GB', state: 'active'}]);
    const [number] = await workspace.listDocuments('numbers');
    const numberText = formatPhone(number!.e164);

    await expect(page.getByRole('heading', {name: 'Buy a number'})).toBeHidden();
    await getButton(page, 'Back').click();
    await expect(page.getByLabel(/^Caller ID/)).toContainText(numberText);
    await getButton(page, 'Close').click();
    await phone.openTab('Settings');
    await getButton(page, 'Numbers').click();
    await expect(page.getByRole('button', {name: numberText})).toBeVisible();
  },
);

test(
  'a call to Germany uses the German number',
  {tag: '@acceptance-5'},
  async ({workspace, openPhone, carrier}) => {
    const londonNumber = await workspace.addNumber();
    await workspace.addNumber({id: 'berlin', e164: BERLIN_NUMBER, country: 'DE'});
    await workspace.updateDocument('settings', 'current', {defaultNumberId: londonNumber.id});
    await workspace.addContact({phone: CONTACT_PHONE, timezone: findTimezone({isCallable: true})});
    const page = await openDialpad(await openPhone(await workspace.addMember()));
    await expect(page.getByLabel(/^Caller ID/)).toContainText(formatPhone(londonNumber.e164));

    await pressDigits(page, CONTACT_PHONE.replace('+', '00'));
    await expect(page.getByLabel(/^Caller ID/)).toContainText('+49 30 23125905');
    await expect(getButton(page, 'Lena Weber')).toBeVisible();

    await getButton(page, 'Call').click();
    const listLegs = () => carrier.listLegs({to: CONTACT_PHONE, isActive: true});
    await expect.poll(listLegs).toMatchObject([{from: BERLIN_NUMBER}]);
    await expect(getButton(page, 'End call')).toBeVisible();

    const [leg] = await listLegs();
    await carrier.resolveDial(leg!.legId, 'busy');
    await expect(page.getByText('Line busy')).toBeVisible();
  },
);
