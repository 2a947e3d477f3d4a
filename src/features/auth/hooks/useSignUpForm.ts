import {z} from 'zod';

import {useBackend} from '@core/backend';
import {emailSchema, nameSchema, newPasswordSchema} from '@domain';
import {useSchemaForm} from '@shared/forms';

import {runAuthRequest} from '../services/runAuthRequest';

const signUpSchema = z.object({name: nameSchema, email: emailSchema, password: newPasswordSchema});

export function useSignUpForm(defaultEmail: string) {
  const {auth} = useBackend();
  return useSchemaForm({
    schema: signUpSchema,
    defaultValues: {name: '', email: defaultEmail, password: ''},
    onSubmit: details => runAuthRequest(() => auth.createAccount(details)),
  });
}
