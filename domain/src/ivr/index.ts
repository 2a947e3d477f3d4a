export * from './contract';
export * from './findIvrIssues';
export * from './ivrDailyCount';
export * from './ivrMenu';
export * from './ivrTree';
export * from './simulateIvr';
export * from './stepIvr';
