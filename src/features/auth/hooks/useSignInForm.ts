import {z} from 'zod';

import {useBackend} from '@core/backend';
import {emailSchema} from '@domain';
import {useSchemaForm} from '@shared/forms';

import {runAuthRequest} from '../services/runAuthRequest';

const credentialsSchema = z.object({email: emailSchema, password: z.string().min(1)});

export function useSignInForm(defaultEmail = '', onSignedIn?: () => void) {
  const {auth} = useBackend();
  return useSchemaForm({
    schema: credentialsSchema,
    defaultValues: {email: defaultEmail, password: ''},
    onSubmit: async ({email, password}) => {
      await runAuthRequest(() => auth.signInWithPassword(email, password));
      onSignedIn?.();
    },
  });
}
