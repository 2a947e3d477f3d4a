export * from './contract';
export * from './ivrDailyCount';
export * from './ivrMenu';
export * from './stepIvr';
