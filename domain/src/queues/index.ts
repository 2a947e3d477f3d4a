export * from './contract';
export * from './queue';
export * from './queueRules';
