import {toNestErrors} from '@hookform/resolvers';
import {useRef, useState} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type {z} from 'zod';

import {getValidationMessage} from '../i18n';

/** Holds issues that have no path. React Hook Form would discard them under its own "root". */
const FORM_ISSUE_PATH = 'form';

interface SchemaFormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Receives the parsed values. A rejection becomes submitError and keeps the input. */
  onSubmit: (values: Output) => unknown;
  /** Runs after validation. If it resolves to false, onSubmit is skipped and the input is kept. */
  confirmSubmit?: (values: Output) => Promise<boolean>;
}

/** zodResolver drops the issue details that getValidationMessage needs. */
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values, {reportInput: true});
    if (result.success) {
      return {values: result.data, errors: {}};
    }
    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      const path = issue.path.join('.') || FORM_ISSUE_PATH;
      errors[path] ??= {type: issue.code, message: getValidationMessage(issue)};
    }
    return {values: {}, errors: toNestErrors(errors, options)};
  };
}

export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  confirmSubmit,
}: SchemaFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({resolver: createResolver(schema), defaultValues});
  const [submitError, setSubmitError] = useState<unknown>(null);
  // formState.isSubmitting updates a render later, which would let a double tap through.
  const isSubmitPending = useRef(false);
  const {isDirty, isSubmitting} = form.formState;

  async function submitValues(values: Output) {
    if (confirmSubmit && !(await confirmSubmit(values))) {
      return;
    }
    await onSubmit(values);
    form.reset(form.getValues(), {keepValues: true});
  }

  function reportFormIssue(errors: object) {
    if (FORM_ISSUE_PATH in errors) {
      setSubmitError({code: 'invalidInput'});
    }
  }

  async function submitForm() {
    if (isSubmitPending.current) {
      return;
    }
    isSubmitPending.current = true;
    setSubmitError(null);
    try {
      await form.handleSubmit(submitValues, reportFormIssue)();
    } catch (error) {
      setSubmitError(error);
    }
    isSubmitPending.current = false;
  }

  return {
    ...form,
    submit: submitForm,
    submitError,
    isSubmitting,
    /** False during onSubmit, so that it can navigate past useDiscardGuard. */
    hasUnsavedChanges: isDirty && !isSubmitting,
  };
}
