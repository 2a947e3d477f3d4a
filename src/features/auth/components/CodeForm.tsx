import {useController} from 'react-hook-form';
import {z} from 'zod';

import {ONE_TIME_CODE_LENGTH, oneTimeCodeSchema, type CodeAnswer} from '@domain';
import {Column} from '@shared/components';
import {SubmitButton, useSchemaForm} from '@shared/forms';
import {hasErrorCode} from '@shared/i18n';

import {CodeInput} from './CodeInput';
import {ResendRow} from './ResendRow';
import type {CodeRequest} from '../hooks/useCodeRequest';

const codeFormSchema = z.object({code: oneTimeCodeSchema});

interface CodeEntryProps {
  request: CodeRequest;
  submitLabel: string;
  onSubmit: (answer: CodeAnswer) => Promise<void>;
}

/** Submits on the last digit, and clears an incorrect code so that the next one can be pasted. */
function CodeEntry({request: {requestId}, submitLabel, onSubmit}: CodeEntryProps) {
  const form = useSchemaForm({
    schema: codeFormSchema,
    defaultValues: {code: ''},
    onSubmit: submitCode,
  });
  const {field, fieldState} = useController({control: form.control, name: 'code'});

  async function submitCode({code}: {code: string}): Promise<void> {
    try {
      await onSubmit({requestId, code});
    } catch (error) {
      if (hasErrorCode(error, 'codeIncorrect')) {
        form.setValue('code', '');
      }
      throw error;
    }
  }

  function changeCode(code: string): void {
    // field.onChange would validate each digit after a failed submit.
    form.setValue('code', code);
    form.clearErrors();
    if (code.length === ONE_TIME_CODE_LENGTH && code !== field.value) {
      void form.submit();
    }
  }

  return (
    <Column gap="lg">
      <CodeInput value={field.value} error={fieldState.error?.message} onChange={changeCode} />
      <SubmitButton hasRetry label={submitLabel} form={form} />
    </Column>
  );
}

export function CodeForm({
  onResend,
  ...entryProps
}: CodeEntryProps & {onResend: (address: string) => Promise<void>}) {
  const {requestId, address, sentAt} = entryProps.request;
  return (
    <Column gap="xl">
      <CodeEntry key={requestId} {...entryProps} />
      <ResendRow sentAt={sentAt} onResend={() => onResend(address)} />
    </Column>
  );
}
