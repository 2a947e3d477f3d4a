import {range} from 'es-toolkit';

import {DAY_MS, HOUR_MS, MINUTE_MS} from '../common';
import {applySignInRateLimit, getClientNetwork} from './signInRateLimits';

it('refuses a second code within 30 s', () => {
  expect(applySignInRateLimit('codesPerAddress', [0], 29_999)).toEqual({
    isAllowed: false,
    retryAt: 30_000,
  });
});

it('allows and records a second code after 30 s', () => {
  expect(applySignInRateLimit('codesPerAddress', [0], 30_000)).toEqual({
    isAllowed: true,
    requestTimes: [0, 30_000],
  });
});

it.each([
  {count: 5, intervalMs: MINUTE_MS, retryAt: HOUR_MS},
  {count: 10, intervalMs: HOUR_MS, retryAt: DAY_MS},
])('refuses a code after $count codes until $retryAt ms', ({count, intervalMs, retryAt}) => {
  const requestTimes = range(count).map(index => index * intervalMs);

  const result = applySignInRateLimit('codesPerAddress', requestTimes, count * intervalMs);

  expect(result).toEqual({isAllowed: false, retryAt});
});

it('stores no more request times than the largest limit reads', () => {
  const result = applySignInRateLimit('phoneVerificationsPerAccount', [0, 1, 2, 3, 4], DAY_MS);

  expect(result).toEqual({isAllowed: true, requestTimes: [1, 2, 3, 4, DAY_MS]});
});

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2'],
  ['2001:db8:1:2::9', '2001:db8:1:2'],
  ['2001:db8::9', '2001:db8'],
  [null, 'unknown'],
])('maps client IP %s to network %s', (clientIp, expectedNetwork) => {
  expect(getClientNetwork(clientIp)).toBe(expectedNetwork);
});
