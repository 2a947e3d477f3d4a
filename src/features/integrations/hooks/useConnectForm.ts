import {useEffect, useEffectEvent, useState} from 'react';

import {useCommand, useSendCommand} from '@core/data';
import {ClientError} from '@core/errors';
import {buildCrmValuesSchema, getCrmSystemInfo, type CrmSystem, type CrmValues} from '@domain';
import {useDiscardGuard} from '@shared/components';
import {useSchemaForm} from '@shared/forms';

export function useConnectForm(system: CrmSystem, location: CrmValues, onConnected: () => void) {
  const {fields, regions, requiresSignIn} = getCrmSystemInfo(system);
  const sendCommand = useSendCommand();
  const finishCommand = useCommand('finishIntegrationSignIn', {errorDisplay: 'inline'});
  const [authorizationUrl, setAuthorizationUrl] = useState<string | null>(null);
  const [signInError, setSignInError] = useState<unknown>(null);
  const [isConnected, setIsConnected] = useState(false);

  const initialValues: CrmValues = {region: regions?.[0], ...location};
  const form = useSchemaForm({
    schema: buildCrmValuesSchema(system),
    defaultValues: Object.fromEntries(fields.map(field => [field, initialValues[field] ?? ''])),
    async onSubmit(values) {
      setSignInError(null);
      if (requiresSignIn) {
        const output = await sendCommand('startIntegrationSignIn', {system, values});
        setAuthorizationUrl(output.authorizationUrl);
      } else {
        await sendCommand('connectIntegration', {system, values});
        setIsConnected(true);
      }
    },
  });

  // Opening the sign-in page submits the form but stores nothing, so the guard outlasts it.
  useDiscardGuard(form.formState.isDirty && !isConnected);
  const notifyConnected = useEffectEvent(onConnected);
  useEffect(() => {
    if (isConnected) {
      notifyConnected();
    }
  }, [isConnected]);

  async function finishSignIn(redirectUrl: string) {
    setAuthorizationUrl(null);
    const result = await finishCommand.execute({system, redirectUrl});
    if (result.isSuccess) {
      setIsConnected(true);
    } else {
      setSignInError(result.error);
    }
  }

  function failSignIn() {
    setAuthorizationUrl(null);
    setSignInError(new ClientError('crmUnreachable', `The sign-in page of ${system} did not load`));
  }

  return {
    form,
    error: form.submitError ?? signInError,
    isConnecting: form.isSubmitting || finishCommand.isPending,
    authorizationUrl,
    finishSignIn,
    failSignIn,
    cancelSignIn: () => setAuthorizationUrl(null),
  };
}
