import {Button, Column, ErrorBanner} from '@shared/components';
import {hasErrorCode} from '@shared/i18n';

const TRANSIENT_ERROR_CODES = ['timeout', 'offline', 'serverUnavailable'] as const;

interface SubmitControlsProps {
  label: string;
  form: {submit: () => void; submitError: unknown; isSubmitting: boolean};
}

/** A form's error and submit button. Retry is offered only if the same input can succeed. */
export function SubmitControls({label, form}: SubmitControlsProps) {
  const {submit, submitError, isSubmitting} = form;
  const canRetry = TRANSIENT_ERROR_CODES.some(code => hasErrorCode(submitError, code));
  return (
    <Column gap="lg">
      <ErrorBanner error={submitError} onRetry={canRetry ? submit : undefined} />
      <Button label={label} isLoading={isSubmitting} onPress={submit} />
    </Column>
  );
}
