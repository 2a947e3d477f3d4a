import {useState} from 'react';

import {useAsyncAction, useSendCommand} from '@core/data';
import type {AppError} from '@core/errors';
import type {CommandOutput} from '@domain';

import {useFinishSignIn} from './useFinishSignIn';
import {runAuthRequest} from '../services/runAuthRequest';

export function useSsoSignIn(defaultEmail: string) {
  const sendCommand = useSendCommand();
  const finishSignIn = useFinishSignIn();
  const [email, setEmail] = useState(defaultEmail);
  const [request, setRequest] = useState<CommandOutput<'startSsoSignIn'> | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function startRequest(enteredEmail: string): Promise<void> {
    setEmail(enteredEmail);
    setError(null);
    setRequest(await runAuthRequest(() => sendCommand('startSsoSignIn', {email: enteredEmail})));
  }

  /** A request is single-use, so every failure returns to the email form. */
  function endRequest(cause: unknown): void {
    setError(cause);
    setRequest(null);
  }

  const finishAction = useAsyncAction((requestId: string, callbackUrl: string) =>
    finishSignIn('finishSsoSignIn', {requestId, callbackUrl}).catch(endRequest),
  );

  return {
    email,
    request,
    error,
    isFinishing: finishAction.isPending,
    startRequest,
    finishRequest: finishAction.execute,
    failRequest: () => endRequest({code: 'ssoUnavailable', params: {}} satisfies AppError),
    cancelRequest: () => endRequest(null),
  };
}
