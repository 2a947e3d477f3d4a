export * from './contract';
export * from './presence';
