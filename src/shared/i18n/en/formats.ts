export const formats = {
  /** Luxon format tokens. */
  patterns: {
    time: 'HH:mm',
    date: 'ccc d LLL',
    dateWithYear: 'd LLL yyyy',
    shortDate: 'd LLL',
  },
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  dayAndTime: '{{day}}, {{time}}',
  justNow: 'just now',
  past: '{{duration}} ago',
  future: 'in {{duration}}',
  seconds: '{{count}}\u00A0s',
  minutes: '{{count}}\u00A0min',
  hours: '{{count}}\u00A0h',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  truncatedList: '{{items}} +{{count}}',
  sentenceList: '{{items}} and {{lastItem}}',
  omittedItems: '{{count, number}} more',
  timezone: '{{city}} time',
  /** Calling regions that the time zone database omits or names with a leading article. */
  countries: {AC: 'Ascension Island', NL: 'Netherlands', TA: 'Tristan da Cunha', XK: 'Kosovo'},
} as const;
