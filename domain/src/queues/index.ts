export * from './contract';
export * from './queue';
