export const monitor = {
  title: 'Live',
  sections: {alerted: 'Needs attention', other: 'On calls'},
  onHold: 'On hold',
  alertCount_one: '{{count, number}} alert',
  alertCount_other: '{{count, number}} alerts',
  sheetTitle: 'Live call',
  customer: 'the customer',
  modes: {
    listen: {title: 'Listen', audience: 'No one hears you', status: 'Listening to {{agentName}}'},
    whisper: {
      title: 'Whisper',
      audience: 'Only {{agentName}} hears you',
      status: 'Whispering to {{agentName}}',
    },
    barge: {
      title: 'Barge',
      audience: '{{agentName}} and {{customerName}} hear you',
      status: 'Talking with {{agentName}} and {{customerName}}',
    },
  },
  legStates: {connected: 'On', muted: 'Muted', connecting: 'Connecting…'},
  confirmBarge: {
    title: 'Join the conversation?',
    message: 'The customer will hear you, and what you say becomes part of the call.',
  },
  leave: 'Leave call',
  unmute: 'Unmute',
  speakerOn: 'Turn speaker on',
  speakerOff: 'Turn speaker off',
  monitoredBy: '{{name}} is in this call',
  inOtherCall: 'You’re in another call. Leave it to join this one.',
  transcript: {
    title: 'Live transcript',
    waiting: 'Lines appear here as they’re spoken.',
    paused: 'Paused by the agent.',
    held: 'Paused while the customer is on hold.',
    off: 'This call isn’t being transcribed.',
  },
  betweenAgents: 'The customer isn’t with an agent right now.',
  ended: {title: 'This call has ended', message: 'Review it now, or later in History.'},
  agentNotices: {
    whisper: {title: '{{name}} is coaching you', message: 'The customer can’t hear them.'},
    barge: {title: '{{name}} joined the call', message: 'The customer can hear them.'},
  },
  empty: {
    title: 'No one is on a call',
    message: 'Calls show up here the moment they’re answered, ready for you to listen in.',
  },
  locked: {
    title: 'Unlock live monitoring',
    message: 'Listen, whisper or barge into any call as it happens.',
  },
} as const;
