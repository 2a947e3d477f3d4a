export * from './Device';
