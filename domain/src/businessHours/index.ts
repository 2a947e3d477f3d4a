export * from './businessHours';
