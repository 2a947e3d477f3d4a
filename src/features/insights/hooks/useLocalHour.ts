import {useMemo} from 'react';

import {useWorkspace} from '@core/workspace';
import {getLocalHour, type LocalHour} from '@domain';
import {useNow} from '@shared/hooks';

/** The current hour in the workspace time zone. Its identity changes once an hour. */
export function useLocalHour(): LocalHour {
  const {date, hour} = getLocalHour(useNow(), useWorkspace().timezone);
  return useMemo(() => ({date, hour}), [date, hour]);
}
