import {AsYouType, parseIncompletePhoneNumber} from 'libphonenumber-js/max';

import {formatPhone, normalizePhone, type CountryCode} from '@domain';

/** The longest E.164 number after the longest international prefix. */
const MAX_INPUT_LENGTH = 20;

export interface DialInput {
  formattedText: string;
  /** Null until the input is a valid number. */
  phone: string | null;
  /** May be known before the number is complete. */
  country: CountryCode | null;
}

/** A "+" is accepted only as the first character. */
export function appendDigit(input: string, digit: string): string {
  return digit === '+' && input !== '' ? input : `${input}${digit}`.slice(0, MAX_INPUT_LENGTH);
}

/** Returns the number in text in E.164 form, else the digits of text. */
export function readPastedText(text: string, defaultCountry: CountryCode): string {
  return (
    normalizePhone(text, defaultCountry) ??
    parseIncompletePhoneNumber(text).slice(0, MAX_INPUT_LENGTH)
  );
}

export function parseDialInput(input: string, defaultCountry: CountryCode): DialInput {
  // The parser would drop "*" and read "#" as an extension, and so dial a number that is not shown.
  if (!/^\+?\d+$/.test(input)) {
    return {formattedText: input, phone: null, country: null};
  }
  const phone = normalizePhone(input, defaultCountry);
  // The formatter knows only defaultCountry's own international prefix, which may not be "00".
  const formatter = new AsYouType(defaultCountry);
  const partialText = formatter.input(phone && input.startsWith('00') ? phone : input);
  return {
    formattedText: phone && formatter.isInternational() ? formatPhone(phone) : partialText,
    phone,
    country: formatter.getCountry() ?? null,
  };
}
