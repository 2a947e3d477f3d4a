export * from './useReminders';
