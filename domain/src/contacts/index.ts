export * from './contract';
export * from './contact';
