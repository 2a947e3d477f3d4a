export * from './applyCallbackAction';
export * from './callback';
export * from './contract';
