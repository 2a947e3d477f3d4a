import {createContext, useCallback, useContext, useEffect, useState} from 'react';

import {MINUTE_MS, type EpochMs} from '@domain';

/** Server time minus device time, in milliseconds. */
export const ClockOffsetContext = createContext(0);

/** Returns a function that reads the server's time, for use in event handlers. */
export function useGetNow(): () => EpochMs {
  const offsetMs = useContext(ClockOffsetContext);
  return useCallback(() => Date.now() + offsetMs, [offsetMs]);
}

/** Returns the server's time. Updates at multiples of intervalMs, so all timers tick together. */
export function useNow(intervalMs = MINUTE_MS): EpochMs {
  const getNow = useGetNow();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function updateNow() {
      const currentTime = getNow();
      setNow(currentTime);
      timeout = setTimeout(updateNow, intervalMs - (currentTime % intervalMs));
    }
    updateNow();
    return () => clearTimeout(timeout);
  }, [getNow, intervalMs]);

  return now;
}
