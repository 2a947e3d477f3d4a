export * from './contract';
export * from './plan';
