export * from './accounts.config';
export * from './contract';
export * from './credentials';
export * from './signInRateLimits';
