export * from './analyzeCall';
export * from './contract';
export * from './qualityRecord';
export * from './qualityScore';
export * from './review.config';
export * from './reviewComment';
export * from './sentiment';
export * from './transcript';
