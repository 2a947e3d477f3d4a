export * from './contract';
export * from './workspace';
