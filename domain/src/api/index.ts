export * from './assertBelowLimit';
export * from './CommandError';
export * from './commands';
export * from './contract';
export * from './defineCommand';
