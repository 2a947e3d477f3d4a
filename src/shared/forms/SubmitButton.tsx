import {hasErrorCode} from '@shared/i18n';

import {Button, ErrorBanner, type ButtonProps} from '../components';

const TRANSIENT_ERROR_CODES = ['timeout', 'offline', 'serverUnavailable'] as const;

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  form: {submit: () => void; submitError: unknown; isSubmitting: boolean};
  /** Adds Retry to an error after which the same input can succeed. */
  hasRetry?: boolean;
}

/** A form's submit button, below the error of its last submission. */
export function SubmitButton({form, hasRetry, ...buttonProps}: SubmitButtonProps) {
  const canRetry =
    hasRetry && TRANSIENT_ERROR_CODES.some(code => hasErrorCode(form.submitError, code));
  return (
    <>
      <ErrorBanner error={form.submitError} onRetry={canRetry ? form.submit : undefined} />
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
