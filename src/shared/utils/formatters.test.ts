import {
  formatCount,
  formatDay,
  formatDayAndTime,
  formatDuration,
  formatDurationUnits,
  formatList,
  formatMoney,
  formatPercent,
  formatRelativeTime,
  formatSentenceList,
  formatTimeOfDay,
  formatTimezone,
  getCountryFlag,
  getCountryName,
  getInitials,
  listCountries,
  matchesSearch,
} from '.';

const NOW = Date.parse('2027-01-12T03:00Z');

describe('numbers', () => {
  it.each([null, undefined, NaN, Infinity])('shows a dash for %s', value => {
    expect([formatCount(value), formatPercent(value), formatDuration(value)]).toEqual([
      '–',
      '–',
      '–',
    ]);
  });

  it('shows a measured zero as a figure', () => {
    expect(formatPercent(0)).toBe('0%');
  });

  it.each([
    ['USD', '$12.50'],
    ['JPY', '¥1,250'],
  ])('scales minor units by the exponent of %s', (currency, expected) => {
    expect(formatMoney(1250, currency)).toBe(expected);
  });
});

describe('durations', () => {
  it.each([
    [-3, '0:00'],
    [59.6, '1:00'],
    [252, '4:12'],
    [3852, '1:04:12'],
  ])('formats %s seconds as timer text %s', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });

  it.each([
    [0, '0\u00A0s'],
    [90, '1\u00A0min 30\u00A0s'],
    [3605, '1\u00A0h'],
    [86_400, '1 day'],
    [172_800, '2 days'],
  ])('formats %s seconds in units as %s', (seconds, expected) => {
    expect(formatDurationUnits(seconds)).toBe(expected);
  });
});

describe('dates', () => {
  it.each([
    ['America/New_York', 'Today, 10:00'],
    ['Europe/Berlin', 'Yesterday, 16:00'],
  ])('names the day as it is in %s', (timezone, expected) => {
    expect(formatDayAndTime(Date.parse('2027-01-11T15:00Z'), timezone, NOW)).toBe(expected);
  });

  it.each([
    ['2027-01-20', 'Wed 20 Jan'],
    ['2026-12-18', '18 Dec 2026'],
  ])('includes the year of %s only if it is not the current one', (date, expected) => {
    expect(formatDay(Date.parse(date), 'utc', NOW)).toBe(expected);
  });

  it('shows a dash for an unknown time zone', () => {
    expect(formatTimeOfDay(NOW, 'Mars/Olympus')).toBe('–');
  });

  it.each([
    [-20_000, 'just now'],
    [-390_000, '6\u00A0min ago'],
    [7_500_000, 'in 2\u00A0h'],
  ])('formats an offset of %s ms as %s', (offsetMs, expected) => {
    expect(formatRelativeTime(NOW + offsetMs, NOW)).toBe(expected);
  });
});

describe('text', () => {
  it.each([
    ['Ana María Ruiz', 'AR'],
    [' émile ', 'É'],
    ['+44 20 7946 0321', ''],
  ])('abbreviates "%s" as "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });

  it('counts the items that a list omits', () => {
    expect(formatList(['Sales', 'Support', 'Billing'], 2)).toBe('Sales, Support +1');
  });

  it.each([
    [[], ''],
    [['Sales'], 'Sales'],
    [['Sales', 'Support'], 'Sales and Support'],
    [['Sales', 'Support', 'R&D'], 'Sales, Support and R&D'],
    [['Sales', 'Support', 'Billing', 'Returns', 'VIP'], 'Sales, Support, Billing and 2 more'],
  ])('formats %j for a sentence as "%s"', (items, expected) => {
    expect(formatSentenceList(items)).toBe(expected);
  });

  it('matches search words in any order, case and accent', () => {
    expect(matchesSearch('São Paulo', 'PAULO sao')).toBe(true);
  });
});

describe('regions', () => {
  it('names every country that has a calling code', () => {
    expect(listCountries().filter(country => getCountryName(country) === country)).toEqual([]);
  });

  it('builds a flag from a country code', () => {
    expect(getCountryFlag('DE')).toBe('🇩🇪');
  });

  it('names a time zone after its city', () => {
    expect(formatTimezone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires time');
  });
});
