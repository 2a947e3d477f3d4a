export const queueBoard = {
  segment: 'Queue',
  waiting: 'Waiting',
  noCallers: {title: 'No one is waiting', message: 'Callers appear here as they join a queue.'},
  entry: {ringing: 'ringing {{name}}', skills: 'needs {{skills}}', firstCall: 'first call'},
  filter: {
    title: 'Show callers from',
    label: 'Queues, {{value}}',
    own: 'My queues',
    all: 'All queues',
  },
  home: {
    title: 'Your queues',
    waitingCount: '{{count, number}} waiting',
    noCallers: 'No one waiting',
    clear: 'Clear',
    noQueues: {title: 'You’re not in a queue', message: 'Ask an admin to add you to one.'},
  },
  noQueues: {
    title: 'No queues yet',
    admin: 'A queue lines callers up and rings whoever has been free the longest.',
    member: 'Once an admin sets up a queue, its callers and callbacks appear here.',
    action: 'Create a queue',
  },
} as const;
