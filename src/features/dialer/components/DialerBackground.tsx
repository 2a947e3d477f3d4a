import {useEffect} from 'react';

import {useCommand, useDocument} from '@core/data';
import {useSession} from '@core/session';

import {useDialerAgent} from '../hooks/useDialerAgent';
import {useStandingLeg} from '../hooks/useStandingLeg';

/** Holds the standing leg, and leaves the session when the user is no longer available. */
export function DialerBackground() {
  const agent = useDialerAgent();
  // After a restart, useCurrentUser reports the user as offline until their first snapshot.
  const {data: user = null} = useDocument('users', useSession().userId);
  // After a failure, the server's next run removes the agent instead.
  const {execute: pauseDialing} = useCommand('pauseDialing', {errorDisplay: 'inline'});
  const mustLeave = agent !== null && user !== null && user.requestedStatus !== 'available';

  useStandingLeg(agent);

  useEffect(() => {
    if (mustLeave) {
      void pauseDialing({isImmediate: true});
    }
  }, [mustLeave, pauseDialing]);

  return null;
}
