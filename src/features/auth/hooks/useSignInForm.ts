import {z} from 'zod';

import {useBackend} from '@core/backend';
import {runWithTimeout} from '@core/errors';
import {emailSchema} from '@domain';
import {useSchemaForm} from '@shared/forms';
import {hasErrorCode} from '@shared/i18n';

import {SIGN_IN_TIMEOUT_MS} from '../auth.config';

const credentialsSchema = z.object({email: emailSchema, password: z.string().min(1)});

const TRANSIENT_ERROR_CODES = ['timeout', 'offline'] as const;

export function useSignInForm() {
  const {auth} = useBackend();
  const form = useSchemaForm({
    schema: credentialsSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: ({email, password}) =>
      runWithTimeout(() => auth.signInWithPassword(email, password), SIGN_IN_TIMEOUT_MS),
  });
  const canRetry = TRANSIENT_ERROR_CODES.some(code => hasErrorCode(form.submitError, code));
  return {...form, canRetry};
}
