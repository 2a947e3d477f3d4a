export * from './firestoreLimits';
export * from './schemas';
export * from './time';
