export * from './createFakeServices';
