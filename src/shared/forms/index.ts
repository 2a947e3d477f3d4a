export * from './FormFields';
export * from './FormScreen';
export * from './FormSheet';
export * from './SubmitButton';
export * from './useFormField';
export * from './useSchemaForm';
