import {difference} from 'es-toolkit';

import type {RawContactRow} from '../contactRow';
import type {CsvColumns, CsvField} from './csvColumns';

const NEGATIVE_PATTERN = /^(0(\.0+)?|no?|f|false|nein|falsch|non|faux|falso)$/i;
const EMPTY_PATTERN = /^(|-|n\/a|none|null)$/i;
const SUBSCRIBED_PATTERN = /^(subscribed|active|allow(ed)?|opt(ed)?[ _-]?in)$/i;
const UNSUBSCRIBED_PATTERN = /^((un|not|non|never)[ _-]?subscribed|opt(ed)?[ _-]?out|stop)$/i;
const TAG_SEPARATOR_PATTERN = /:::|[,;|]/;
/** Google marks its own groups, such as "* myContacts". */
const SYSTEM_TAG_PATTERN = /^\s*\*/;
const NAME_SUFFIX_PATTERN = /^(jr|sr|i{2,3}|iv|md|phd|esq|inc|llc|ltd)\.?$/i;

/** Any other value, such as "x" or a date, restricts: a wrong opt-out is the safer error. */
function isRestrictionSet(text: string): boolean {
  return ![EMPTY_PATTERN, NEGATIVE_PATTERN, SUBSCRIBED_PATTERN].some(pattern => pattern.test(text));
}

/** A blank cell means that consent is unknown, not that it was withdrawn. */
function isConsentRefused(text: string): boolean {
  return NEGATIVE_PATTERN.test(text) || UNSUBSCRIBED_PATTERN.test(text);
}

/** Reads "Ana Ruiz", "Ruiz, Ana" and "Ana Ruiz, Jr.". */
function splitFullName(fullName: string): {firstName: string; lastName: string} {
  const [beforeComma = '', afterComma, ...suffixes] = fullName.split(/\s*,\s*/);
  if (afterComma && !NAME_SUFFIX_PATTERN.test(afterComma)) {
    return {firstName: afterComma, lastName: [beforeComma, ...suffixes].join(', ')};
  }
  const [firstName = '', ...otherWords] = fullName.split(/\s+/);
  return {firstName, lastName: otherWords.join(' ')};
}

/** Beside only a first or only a last name, a "Name" column holds the whole name or the rest. */
function readName(firstName: string, lastName: string, fullName: string) {
  if (!firstName && !lastName) {
    return splitFullName(fullName);
  }
  const otherWords = difference(
    fullName.split(/[\s,]+/),
    `${firstName} ${lastName}`.split(/[\s,]+/),
  );
  const otherName = otherWords.join(' ');
  return {firstName: firstName || otherName, lastName: lastName || otherName};
}

/** Returns every value of the row other than its phone number. */
export function readRowValues(cells: string[], columns: CsvColumns): Omit<RawContactRow, 'phone'> {
  const listCells = (field: CsvField) => columns[field].map(column => cells[column] ?? '');
  const getCell = (field: CsvField) => listCells(field)[0] ?? '';

  return {
    ...readName(getCell('firstName'), getCell('lastName'), getCell('fullName')),
    email: getCell('email').split(':::')[0],
    company: getCell('company'),
    timezone: getCell('timezone'),
    tags: getCell('tags')
      .replace(/"/g, '')
      .split(TAG_SEPARATOR_PATTERN)
      .filter(tag => !SYSTEM_TAG_PATTERN.test(tag)),
    optOutSms:
      listCells('optOutSms').some(isRestrictionSet) || isConsentRefused(getCell('optInSms')),
    doNotCall: listCells('doNotCall').some(isRestrictionSet),
  };
}
