import type {ComponentType} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import {useFormField, type FieldBinding} from './useFormField';
import {
  CountryPicker,
  DateTimeField,
  MultiOptionPicker,
  OptionPicker,
  SegmentedControl,
  Select,
  Stepper,
  SwitchRow,
  TagInput,
  TextField,
  TimezonePicker,
  type TextFieldProps,
} from '../components';

/** Returns a variant of Input that takes control and name in place of value, onChange and error. */
export function bindInput<Props extends {value: unknown}>(Input: ComponentType<Props>) {
  return function FormInput<Values extends FieldValues, Output>({
    control,
    name,
    ...props
  }: FieldBinding<Values, Output> & Omit<Props, 'value' | 'onChange' | 'error'>) {
    // TypeScript cannot prove that the omitted and the bound props add up to Props.
    const inputProps = {...props, ...useFormField(control, name)} as unknown as Props;
    return <Input {...inputProps} />;
  };
}

/** Also registers the input, so that a failed submit and form.setFocus can focus it. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & TextFieldProps) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}

export const FormCountryPicker = bindInput(CountryPicker);
export const FormDateTimeField = bindInput(DateTimeField);
export const FormMultiOptionPicker = bindInput(MultiOptionPicker<string | number>);
export const FormOptionPicker = bindInput(OptionPicker<string | number | null>);
export const FormSegmentedControl = bindInput(SegmentedControl<string | number>);
export const FormSelect = bindInput(Select<string | number>);
export const FormStepper = bindInput(Stepper);
export const FormSwitchRow = bindInput(SwitchRow);
export const FormTagInput = bindInput(TagInput);
export const FormTimezonePicker = bindInput(TimezonePicker);
