export * from './Cache';
export * from './eraseCache';
