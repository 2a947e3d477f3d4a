export * from './Backend';
export * from './BackendContext';
export * from './documents';
export * from './query';
