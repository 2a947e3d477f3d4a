import {Button, ErrorBanner, type ButtonProps} from '../components';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  form: {submit: () => void; submitError: unknown; isSubmitting: boolean};
}

/** A form's submit button, below the error of its last submission. */
export function SubmitButton({form, ...buttonProps}: SubmitButtonProps) {
  return (
    <>
      <ErrorBanner error={form.submitError} />
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
