export const presence = {
  statusLabel: 'Your status',
  statuses: {available: 'Available', busy: 'Busy', away: 'Away', offline: 'Offline'},
  activities: {
    ringing: 'Ringing',
    onCall: 'On a call',
    wrapUp: 'Wrap-up',
    monitoring: 'Listening in',
  },
  serviceChannel: 'Your status',
  reasons: {
    ringTimeout: {
      title: 'You missed a call, so you’re {{status}}',
      message: 'Choose Available when you’re ready.',
    },
    heartbeatTimeout: {
      title: 'You were set to Offline',
      message: 'Your phone couldn’t be reached for a minute.',
    },
    supervisor: {
      title: 'A supervisor set you to {{status}}',
      message: 'You can change your status at any time.',
    },
  },
  otherDevice: {
    title: 'Your calls ring on another phone',
    message: '“{{deviceName}}” is taking them. Only one phone rings at a time.',
    action: 'Use this phone',
  },
  suspension: {
    title: 'Keep Dialtide open',
    message:
      'Your iPhone can’t ring while the app is in the background, and you go Offline after a minute.',
  },
  permissions: {
    actions: {requestable: 'Allow', blocked: 'Open settings'},
    microphone: {
      requestable: 'Turn on the microphone',
      blocked: 'Microphone is off',
      message: 'You need it to take or make calls.',
    },
    notifications: {
      requestable: 'Turn on notifications',
      blocked: 'Notifications are off',
      message: 'Without them, calls show only while the app is open.',
    },
  },
} as const;
