export * from './Voice';
