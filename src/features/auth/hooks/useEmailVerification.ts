import {noop} from 'es-toolkit';
import {useEffect} from 'react';

import {useBackend} from '@core/backend';
import {useAsyncAction} from '@core/data';
import {useAppDispatch, useAppSelector, valuesRemembered} from '@core/store';

import {VERIFICATION_POLL_INTERVAL_MS} from '../auth.config';
import {runAuthRequest} from '../services/runAuthRequest';

/** Remembered until sign-out, so that restarting the app sends no second email. */
const SENT_AT_KEY = 'verificationEmailSentAt';

/** Sends the verification email once, and reloads the account until the screen is replaced. */
export function useEmailVerification() {
  const {auth} = useBackend();
  const dispatch = useAppDispatch();
  const sentAt = useAppSelector(state => Number(state.rememberedValues[SENT_AT_KEY] ?? 0));

  async function sendEmail(): Promise<void> {
    await runAuthRequest(() => auth.sendVerificationEmail());
    dispatch(valuesRemembered({[SENT_AT_KEY]: Date.now()}));
  }
  const {execute: sendFirstEmail, error} = useAsyncAction(sendEmail, {errorDisplay: 'inline'});

  useEffect(() => {
    if (!sentAt) {
      void sendFirstEmail();
    }
  }, [sendFirstEmail, sentAt]);

  useEffect(() => {
    // The next poll repeats a failed one.
    const reloadAccount = () => auth.reloadAccount().catch(noop);
    const interval = setInterval(reloadAccount, VERIFICATION_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [auth]);

  return {sentAt, sendEmail, sendFirstEmail, firstEmailError: error};
}
