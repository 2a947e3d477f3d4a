import {compact, deburr, range, uniq} from 'es-toolkit';
import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

import {getContactName, type Contact} from './contact';

const MAX_PREFIX_LENGTH = 15;
/** A number is also found by its last digits, up to a local number without the area code. */
const PHONE_SUFFIX_LENGTHS = [4, 5, 6, 7, 8];
/** Sorts after the letters of every script, so that contacts without a name come last. */
const UNNAMED_SORT_PREFIX = '\uFFEE';

const PHONE_QUERY_PATTERN = /^[\d\s+()./-]+$/;
const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/u;

function splitWords(text: string): string[] {
  const foldedText = deburr(text).toLowerCase().replace(/['’]/g, '');
  return compact(foldedText.split(WORD_SEPARATOR_PATTERN));
}

function listPrefixes(word: string): string[] {
  const characters = [...word].slice(0, MAX_PREFIX_LENGTH);
  return range(characters.length).map(index => characters.slice(0, index + 1).join(''));
}

/** Returns the fields that queries sort and filter on. */
export function deriveContactFields(
  contact: Pick<Contact, 'firstName' | 'lastName' | 'company' | 'phone'>,
): Pick<Contact, 'country' | 'sortName' | 'searchPrefixes'> {
  const {phone, company} = contact;
  const phoneNumber = parsePhoneNumberFromString(phone);
  const name = getContactName(contact) ?? '';
  const nameWords = splitWords(name);
  const words = [
    ...nameWords,
    // "O’Brien" is indexed as both "obrien" and "brien".
    ...name.split(/['’]/).slice(1).flatMap(splitWords),
    ...splitWords(company ?? ''),
    phone.slice(1),
    phoneNumber?.nationalNumber.replace(/^0+/, '') ?? '',
  ];
  return {
    country: phoneNumber?.country ?? null,
    sortName: nameWords.join(' ') || `${UNNAMED_SORT_PREFIX}${phone}`,
    searchPrefixes: uniq([
      ...words.flatMap(listPrefixes),
      ...PHONE_SUFFIX_LENGTHS.flatMap(length => parseSearchTerms(phone.slice(-length))),
    ]),
  };
}

/** Returns the terms that a matching contact's searchPrefixes must all contain. */
export function parseSearchTerms(query: string): string[] {
  const words = PHONE_QUERY_PATTERN.test(query)
    ? // Leading zeros and "(0)" are trunk or international prefixes, which E.164 omits.
      [query.replace(/\(0\)|\D/g, '').replace(/^0+/, '')]
    : splitWords(query);
  return compact(words.map(word => listPrefixes(word).pop()));
}
