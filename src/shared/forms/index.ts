export * from './FormFields';
export * from './FormSheet';
export * from './useFormField';
export * from './useSchemaForm';
