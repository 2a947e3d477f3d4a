export * from './callback';
export * from './contract';
