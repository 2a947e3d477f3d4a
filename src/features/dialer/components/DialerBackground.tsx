import {useEffect} from 'react';

import {useCommand} from '@core/data';
import {useCurrentUser} from '@core/workspace';

import {useDialerAgent} from '../hooks/useDialerAgent';
import {useStandingLeg} from '../hooks/useStandingLeg';

/** Holds the standing leg, and leaves the session when the user is no longer available. */
export function DialerBackground() {
  const agent = useDialerAgent();
  const {requestedStatus} = useCurrentUser();
  // After a failure, the server's next run removes the agent instead.
  const {execute: pauseDialing} = useCommand('pauseDialing', {errorDisplay: 'inline'});
  const mustLeave = agent !== null && requestedStatus !== 'available';

  useStandingLeg(agent);

  useEffect(() => {
    if (mustLeave) {
      void pauseDialing({isImmediate: true});
    }
  }, [mustLeave, pauseDialing]);

  return null;
}
