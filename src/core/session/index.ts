export * from './hooks';
export * from './sessionActions';
export * from './startSession';
