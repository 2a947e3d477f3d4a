import {getCustomerTimezone} from './getCustomerTimezone';

it('prefers the time zone of the contact', () => {
  expect(getCustomerTimezone('+491713920012', {timezone: 'Asia/Tokyo'})).toBe('Asia/Tokyo');
});

it('falls back to the only time zone of the country', () => {
  expect(getCustomerTimezone('+491713920012', null)).toBe('Europe/Berlin');
});

it('returns null for a country with several time zones', () => {
  expect(getCustomerTimezone('+14155550123', null)).toBeNull();
});
