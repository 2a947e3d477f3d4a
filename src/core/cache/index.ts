export * from './Cache';
