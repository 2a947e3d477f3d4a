import {SECOND_MS, type EpochMs} from '@domain';
import {useNow} from '@shared/hooks';
import {formatDuration} from '@shared/utils';

import {Text, type TextProps} from '../primitives/Text';

export function ElapsedTime({since, ...props}: TextProps & {since: EpochMs}) {
  const now = useNow(SECOND_MS);
  return (
    <Text isTabular {...props}>
      {formatDuration(Math.floor((now - since) / SECOND_MS))}
    </Text>
  );
}

/** Stops at 0:00. */
export function Countdown({until, ...props}: TextProps & {until: EpochMs}) {
  const now = useNow(SECOND_MS);
  return (
    <Text isTabular {...props}>
      {formatDuration(Math.ceil((until - now) / SECOND_MS))}
    </Text>
  );
}
