export * from './businessHours';
export * from './weeklySchedule';
