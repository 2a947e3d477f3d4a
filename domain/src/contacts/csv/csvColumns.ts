import {deburr, mapValues} from 'es-toolkit';

const MOBILE_PATTERN =
  /^(contact|person)?(phone)?(mobile?|cell(ular)?|sms|handy|movil|celular|portable)(phone|telefon)?(number|nummer|no)?\d*$/;

/**
 * Each pattern matches a whole normalized header, in order of preference. Fax, pager and assistant
 * numbers match none.
 */
const FIELD_PATTERNS = {
  phone: [
    MOBILE_PATTERN,
    /^(contact|customer|person|primary|main)?((tele)?phone|tel|telefono?)(number|nummer|no)?\d*(value)?$/,
    /^(contactnumber|contactno|msisdn|numerodetelephone)$/,
    /^((business|work|direct|office)phone(number)?|(person)?phonework)\d*$/,
    /^((home|other|billing|shipping|defaultaddress)phone(number)?|(person)?phone(home|other))\d*$/,
  ],
  firstName: [/^(contact|person)?(first(name)?|givenname|forename|fname|vorname|prenom|nombre)$/],
  lastName: [/^(contact|person)?(last(name)?|familyname|surname|lname|nachname|nom|apellidos?)$/],
  fullName: [/^(full|contact|customer|display|person)?name$/, /^(contact|customer)$/],
  email: [/^(contact|person|primary|work)?email(address)?1?(value|work)?$/],
  company: [
    /^(associated|person)?(company|organi[sz]ation|firma|empresa|societe)1?(name)?$/,
    /^(account|business)name$/,
  ],
  timezone: [/^timezone$/],
  tags: [/^(tags?|labels)$/],
  optOutSms: [
    /^((sms|text)(opt(ed)?out|unsubscribed?)|(has)?opt(ed)?out(of)?(sms|texts?)|donot(sms|text))$/,
    /^(opt(ed)?out|unsubscribed?|donotcontact)$/,
  ],
  optInSms: [
    /^((sms|text)(marketing)?(opt(ed)?in|consent|subscribed|status)|acceptssms(marketing)?)$/,
    /^(opt(ed)?in|subscribed)$/,
  ],
  doNotCall: [/^(donotcall|dnc)$/, /^donotcontact$/],
};

export type CsvField = keyof typeof FIELD_PATTERNS;
export const CSV_FIELDS = Object.keys(FIELD_PATTERNS) as CsvField[];

/** The best of several numbers is used, and a restriction in any column applies. */
export const MULTI_COLUMN_FIELDS: CsvField[] = ['phone', 'optOutSms', 'doNotCall'];

/** The column indexes of each field, in order of preference. */
export type CsvColumns = Record<CsvField, number[]>;

function normalizeHeader(header: string): string {
  return deburr(header)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** True for a header or a label cell such as "Mobile Phone" or "Cell". */
export function isMobileLabel(label: string): boolean {
  return MOBILE_PATTERN.test(normalizeHeader(label));
}

/** Google pairs "Phone 1 - Value" with "Phone 1 - Label". Returns -1 if there is no such column. */
export function findLabelColumn(headers: string[], phoneColumn: number): number {
  const prefix = normalizeHeader(headers[phoneColumn] ?? '').replace(/value$/, '');
  return headers.findIndex(header =>
    [`${prefix}label`, `${prefix}type`].includes(normalizeHeader(header)),
  );
}

export function detectCsvColumns(headers: string[]): CsvColumns {
  const normalizedHeaders = headers.map(normalizeHeader);
  return mapValues(FIELD_PATTERNS, (patterns, field) => {
    const columns = patterns.flatMap(pattern =>
      normalizedHeaders.flatMap((header, index) => (pattern.test(header) ? [index] : [])),
    );
    return MULTI_COLUMN_FIELDS.includes(field) ? columns : columns.slice(0, 1);
  });
}
