export * from './FormFields';
export * from './useFormField';
export * from './useSchemaForm';
