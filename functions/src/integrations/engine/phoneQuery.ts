import {uniq} from 'es-toolkit';
import {parsePhoneNumberWithError} from 'libphonenumber-js/max';

import {normalizePhone, type CountryCode} from '@domain';

/** One number in the forms that different search APIs need. Examples are for +1 415 555 0132. */
export interface PhoneQuery {
  /** "+14155550132" */
  e164: string;
  /** "14155550132" */
  digits: string;
  /** "4155550132" */
  nationalNumber: string;
  /** Common complete spellings, for a search that compares stored text for equality. */
  spellings: string[];
  /** Common spellings without the country code, for a substring search. */
  substrings: string[];
  /** "%4%1%5%5%5%5%0%1%3%2%": an SQL LIKE pattern that matches any punctuation. */
  likePattern: string;
}

export function buildPhoneQuery(e164: string): PhoneQuery {
  const phoneNumber = parsePhoneNumberWithError(e164);
  const {nationalNumber} = phoneNumber;
  const international = phoneNumber.formatInternational();
  const national = phoneNumber.formatNational();
  const digitGroups = national.match(/\d+/g) ?? [];
  const hyphenated = digitGroups.join('-');
  return {
    e164,
    digits: e164.slice(1),
    nationalNumber,
    spellings: uniq([e164, international, national, digitGroups.join(''), hyphenated]),
    substrings: uniq([nationalNumber, international.replace(/^\S+ /, ''), national, hyphenated]),
    likePattern: `%${[...nationalNumber].join('%')}%`,
  };
}

/** True if storedPhone is e164, in international form (with or without "+") or in national form. */
export function isSamePhone(storedPhone: string, e164: string, country: CountryCode): boolean {
  return (normalizePhone(storedPhone, country) ?? normalizePhone(`+${storedPhone}`)) === e164;
}

/** Runs one search per term, for an API that accepts a single term. */
export async function searchEachTerm<Item>(
  terms: string[],
  searchTerm: (term: string) => Promise<Item[]>,
): Promise<Item[]> {
  return (await Promise.all(terms.map(searchTerm))).flat();
}
