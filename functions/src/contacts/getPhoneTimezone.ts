import {resolveRecipientTimezones} from '../compliance';
import type {CommandHandler} from '../server';

const NO_FALLBACK_TIMEZONE = '';

export const getPhoneTimezone: CommandHandler<'getPhoneTimezone'> = async (_context, {phone}) => {
  const [timezone, otherTimezone] = await resolveRecipientTimezones(
    {phone, timezone: null},
    NO_FALLBACK_TIMEZONE,
  );
  return {timezone: timezone && !otherTimezone ? timezone : null};
};
