export * from './contract';
export * from './crmLookup';
export * from './crmSystemInfo';
export * from './crmSystems';
export * from './crmValues';
export * from './integration';
export * from './serverDocuments';
