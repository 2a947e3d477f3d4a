export * from './contract';
export * from './phoneNumber';
export * from './routingConfig';
