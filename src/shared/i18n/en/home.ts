export const home = {
  greeting: {
    morning: 'Good morning, {{firstName}}',
    afternoon: 'Good afternoon, {{firstName}}',
    evening: 'Good evening, {{firstName}}',
  },
  summary: {
    available: 'You’re taking calls.',
    queues: 'You’re taking calls for {{queueNames}}.',
    longestIdle: 'You’re next in line for {{queueNames}}.',
    noQueues: 'You’re not in a queue, so only direct calls ring.',
    busy: 'Calls won’t ring while you’re Busy.',
    away: 'Calls won’t ring while you’re Away.',
    offline: 'Choose Available to start taking calls.',
    afterCall: 'You’ll be {{status}} after this call.',
    disconnected: 'Calls can’t reach you until you’re back online.',
  },
} as const;
