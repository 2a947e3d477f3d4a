export * from './bulkDailyLimit';
export * from './consent';
export * from './contract';
export * from './dailyWindow';
export * from './destinations';
