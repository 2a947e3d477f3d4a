import {useEffect, useState, type ReactNode} from 'react';
import type {DefaultValues, FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';

import {Button, ButtonRow, ErrorBanner, Sheet, type SheetProps} from '../components';
import {useIsScreenFocused} from '../hooks';
import {useSchemaForm} from './useSchemaForm';

interface FormSheetProps<Input extends FieldValues, Output> extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'leading'
> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** A rejection is shown in the sheet, which keeps its input. */
  onSubmit: (values: Output) => unknown;
  /** The sheet stays open if this resolves to false. */
  confirmSubmit?: (values: Output) => Promise<boolean>;
  /** Defaults to "Done". */
  submitLabel?: string;
  /** Adds a Remove button. The sheet stays open if this resolves to false. */
  onRemove?: () => Promise<boolean>;
  onClosed: () => void;
  children: (form: UseFormReturn<Input, unknown, Output>) => ReactNode;
}

/** A form in a sheet that opens on mount. Unmount it in onClosed, so each opening starts afresh. */
export function FormSheet<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  confirmSubmit,
  submitLabel,
  onRemove,
  onClosed,
  children,
  ...headerProps
}: FormSheetProps<Input, Output>) {
  const {t} = useTranslation();
  const isFocused = useIsScreenFocused();
  const [isOpen, setIsOpen] = useState(true);
  const form = useSchemaForm({
    schema,
    defaultValues,
    confirmSubmit,
    onSubmit: async values => {
      await onSubmit(values);
      setIsOpen(false);
    },
  });

  // A sheet that another screen has hidden reports no further closing.
  useEffect(() => {
    if (!isOpen && !isFocused) {
      onClosed();
    }
  }, [isOpen, isFocused, onClosed]);

  const footer = (
    <>
      <ErrorBanner error={form.submitError} />
      <ButtonRow>
        {onRemove && (
          <Button
            variant="dangerOutline"
            label={t('common.remove')}
            onPress={async () => setIsOpen(!(await onRemove()))}
          />
        )}
        <Button
          label={submitLabel ?? t('common.done')}
          isLoading={form.isSubmitting}
          onPress={() => isOpen && form.submit()}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      {...headerProps}
      isOpen={isOpen}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={footer}
      onClose={() => setIsOpen(false)}
      onClosed={isOpen ? undefined : onClosed}>
      {children(form)}
    </Sheet>
  );
}
