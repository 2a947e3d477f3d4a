import type {ComponentProps, ReactNode} from 'react';

import {FormSkeleton, QueryView, Screen, useDiscardGuard, type QueryState} from '../components';
import {SubmitButton} from './SubmitButton';

interface FormScreenProps {
  form: ComponentProps<typeof SubmitButton>['form'] & {hasUnsavedChanges: boolean};
  title: string;
  subtitle?: string;
  submitLabel: string;
  children: ReactNode;
}

/** A modal form with its submit button in the footer. Asks before it discards changes. */
export function FormScreen({form, title, subtitle, submitLabel, children}: FormScreenProps) {
  useDiscardGuard(form.hasUnsavedChanges);
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      backButton="close"
      footer={<SubmitButton form={form} label={submitLabel} />}>
      {children}
    </Screen>
  );
}

interface FormScreenFallbackProps {
  title: string;
  query: QueryState<unknown>;
  /** Defaults to a FormSkeleton. */
  skeleton?: ReactNode;
  /** Says why the form cannot open although query has data. */
  children?: ReactNode;
}

/** Replaces a FormScreen while its data is loading, has failed to load or is missing. */
export function FormScreenFallback({
  title,
  query,
  skeleton = <FormSkeleton />,
  children,
}: FormScreenFallbackProps) {
  return (
    <Screen title={title} backButton="close">
      <QueryView query={query} skeleton={skeleton}>
        {() => children}
      </QueryView>
    </Screen>
  );
}
