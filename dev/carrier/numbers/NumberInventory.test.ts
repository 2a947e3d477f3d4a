import {getCountries} from 'libphonenumber-js/max';

import {getPhoneCountry, normalizePhone, type CountryCode} from '@domain';

import {ManualClock} from '../../testing/ManualClock';
import {FakeTelephony} from '../FakeTelephony';

function searchNumbers(country: CountryCode, {areaCode = '', sms = false} = {}) {
  const telephony = new FakeTelephony({clock: new ManualClock(0)});
  return telephony.searchNumbers({country, areaCode, capabilities: {voice: true, sms}});
}

it('offers only valid numbers, in more than 160 countries', async () => {
  const numbers = (await Promise.all(getCountries().map(country => searchNumbers(country)))).flat();

  const invalidNumbers = numbers.filter(
    ({e164, country}) => normalizePhone(e164) !== e164 || getPhoneCountry(e164) !== country,
  );
  expect(invalidNumbers).toEqual([]);
  expect(new Set(numbers.map(({country}) => country)).size).toBeGreaterThan(160);
});

it('offers the reserved range of any North American area code', async () => {
  const [number] = await searchNumbers('US', {areaCode: '617'});

  expect(number?.e164).toBe('+16175550100');
});

it('finds nothing for an area code of another country', async () => {
  expect(await searchNumbers('US', {areaCode: '416'})).toEqual([]);
});

it('skips German landlines when SMS is required', async () => {
  const [number] = await searchNumbers('DE', {sms: true});

  expect(number).toMatchObject({e164: '+491713920000', capabilities: {sms: true}});
});
