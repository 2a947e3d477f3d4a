export const shell = {
  tabs: {
    Home: 'Home',
    Calls: 'Calls',
    Messages: 'Messages',
    Insights: 'Insights',
    Settings: 'Settings',
  },
  connection: {
    offline: 'You’re offline',
    reconnecting: 'Reconnecting…',
  },
  notificationKinds: {
    incomingCalls: 'Incoming calls',
    statusChanges: 'Status changes',
    callbacks: 'Callbacks due',
    voicemail: 'New voicemail',
    messages: 'New texts',
    keywordAlerts: 'Keyword alerts',
    queueAlerts: 'Queue alerts',
  },
} as const;
