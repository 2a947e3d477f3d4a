export * from './requireMicrophone';
export * from './usePermission';
