export * from './FormFields';
export * from './FormSheet';
export * from './SubmitButton';
export * from './useFormField';
export * from './useSchemaForm';
