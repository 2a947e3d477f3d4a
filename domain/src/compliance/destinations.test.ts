import {getDestinationBlock} from './destinations';

it('allows an ordinary number', () => {
  expect(getDestinationBlock('+14155550132', [])).toBeNull();
});

it('blocks a premium-rate number', () => {
  expect(getDestinationBlock('+19005550132', [])).toBe('premiumNumber');
});

it('blocks a satellite number', () => {
  expect(getDestinationBlock('+881612345678', [])).toBe('satelliteNumber');
});

it('blocks a number in a blocked country', () => {
  expect(getDestinationBlock('+491713920012', ['DE'])).toBe('countryBlocked');
});

it('blocks an invalid number', () => {
  expect(getDestinationBlock('+4912', [])).toBe('invalidPhone');
});
