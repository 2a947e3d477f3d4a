export * from './contract';
export * from './contact';
export * from './contactFields';
export * from './contactImport.config';
export * from './contactRestrictions';
export * from './contactRow';
export * from './contactSearch';
export * from './upsertCounts';
