export * from './SerialQueue';
