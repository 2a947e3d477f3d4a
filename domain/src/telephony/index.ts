export * from './clientReference';
export * from './commands';
export * from './events';
