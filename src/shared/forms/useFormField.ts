import {isPlainObject} from 'es-toolkit';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Returns the first message in error, which is nested for an array or object value. */
function findErrorMessage(error: unknown): string | undefined {
  if (Array.isArray(error)) {
    return error.map(findErrorMessage).find(Boolean);
  }
  if (!isPlainObject(error)) {
    return undefined;
  }
  return typeof error.message === 'string' ? error.message : findErrorMessage(Object.values(error));
}

/** Returns the value, onChange and error props that bind an input to a form field. */
export function useFormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  control: Control<Values, unknown, Output>,
  name: Name,
) {
  const {field, fieldState} = useController({control, name});
  return {value: field.value, onChange: field.onChange, error: findErrorMessage(fieldState.error)};
}
