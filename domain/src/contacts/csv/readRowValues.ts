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

/** Returns every value of the row other than its phone number. */
export function readRowValues(cells: string[], columns: CsvColumns): Omit<RawContactRow, 'phone'> {
  function getCell(field: CsvField): string {
    const column = columns[field];
    return column === null ? '' : (cells[column] ?? '');
  }

  const firstName = getCell('firstName');
  const lastName = getCell('lastName');
  return {
    ...(firstName || lastName ? {firstName, lastName} : splitFullName(getCell('fullName'))),
    email: getCell('email').split(':::')[0],
    company: getCell('company'),
    timezone: getCell('timezone'),
    tags: getCell('tags')
      .replace(/"/g, '')
      .split(TAG_SEPARATOR_PATTERN)
      .filter(tag => !SYSTEM_TAG_PATTERN.test(tag)),
    optOutSms: isRestrictionSet(getCell('optOutSms')) || isConsentRefused(getCell('optInSms')),
    doNotCall: isRestrictionSet(getCell('doNotCall')),
  };
}
