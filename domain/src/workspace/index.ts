export * from './contract';
export * from './dispositions';
export * from './settingsSchemas';
export * from './workspace';
