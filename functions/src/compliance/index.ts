export * from './consent';
export * from './dailyUsage';
export * from './recipientTimezones';
