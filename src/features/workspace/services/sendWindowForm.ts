import {z} from 'zod';

import {
  MINUTE_MS,
  MINUTES_PER_DAY,
  sendWindowSchema,
  DEFAULT_SEND_WINDOW,
  type DailyWindow,
} from '@domain';
import {getWallClock, parseMinuteOfDay} from '@shared/utils';

export function coversWholeDay({startMinute, endMinute}: DailyWindow): boolean {
  return endMinute - startMinute === MINUTES_PER_DAY;
}

/** The bounds are HH:mm texts under the DailyWindow field names, so issues reach their fields. */
export const sendWindowFormSchema = z
  .object({isEnabled: z.boolean(), startMinute: z.string(), endMinute: z.string()})
  .transform(({isEnabled, startMinute, endMinute}) =>
    isEnabled
      ? {
          startMinute: parseMinuteOfDay(startMinute),
          endMinute: parseMinuteOfDay(endMinute) || MINUTES_PER_DAY,
        }
      : {startMinute: 0, endMinute: MINUTES_PER_DAY},
  )
  .pipe(sendWindowSchema);

export function getSendWindowFormValues(sendWindow: DailyWindow) {
  const isEnabled = !coversWholeDay(sendWindow);
  const {startMinute, endMinute} = isEnabled ? sendWindow : DEFAULT_SEND_WINDOW;
  return {
    isEnabled,
    startMinute: getWallClock(startMinute * MINUTE_MS, 'utc', 'time'),
    endMinute: getWallClock(endMinute * MINUTE_MS, 'utc', 'time'),
  };
}
