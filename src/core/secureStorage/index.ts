export * from './KeyValueStorage';
