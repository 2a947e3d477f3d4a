export * from './contract';
export * from './phoneNumber';
