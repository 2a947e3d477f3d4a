export const transfer = {
  control: 'Transfer',
  title: 'Transfer call',
  hints: {
    user: 'If they don’t answer, the caller returns to {{queueName}}.',
    userWithoutQueue: 'If they don’t answer, the caller can leave a voicemail.',
    queue: 'The caller waits there for the next available agent.',
  },
  targetTypes: {user: 'Teammates', queue: 'Queues'},
  choose: {user: 'Choose a teammate', queue: 'Choose a queue'},
  submit: 'Transfer to {{name}}',
  done: 'Call transferred to {{name}}',
  availableCount: '{{count, number}} available',
  noneAvailable: 'No one available',
  waitingCount: '{{count, number}} waiting',
  empty: {
    user: {title: 'No teammates yet', message: 'You’re the only member of this workspace.'},
    queue: {title: 'No queues yet', message: 'An admin can create queues in Settings.'},
  },
} as const;
