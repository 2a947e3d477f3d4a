export const alerts = {
  title: 'Keyword alerts',
  states: {open: 'Open', acknowledged: 'Acknowledged'},
  severities: {info: 'Info', warning: 'Warning', critical: 'Critical'},
  speakers: {self: 'You', customer: 'The customer', supervisor: 'A supervisor'},
  headline: '{{name}} said “{{phrase}}”',
  parties: '{{agentName}} with {{customerName}}',
  moreCount_one: '{{count, number}} more alert',
  moreCount_other: '{{count, number}} more alerts',
  view: 'View',
  live: 'Live',
  monitor: 'Monitor',
  review: 'Review call',
  acknowledge: 'Acknowledge',
  acknowledgedBy: 'Acknowledged by {{name}}',
  acknowledgeAll: {
    label: 'Acknowledge all',
    title: 'Acknowledge {{count, number}} alerts?',
    message: 'They move to Acknowledged for every supervisor.',
  },
  editKeywords: 'Edit keywords',
  empty: {
    open: {
      title: 'No open alerts',
      message: 'When someone says one of your keywords on a call, it shows up here.',
    },
    acknowledged: {
      title: 'Nothing acknowledged yet',
      message: 'Alerts move here once a supervisor has dealt with them.',
    },
  },
  locked: {
    title: 'Unlock keyword alerts',
    message: 'Hear about risky words while the call is still going.',
  },
} as const;
