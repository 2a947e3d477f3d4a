export * from './callActivity';
export * from './contract';
export * from './presence';
export * from './presenceTransitions';
