import {
  escapeSoslTerm,
  quoteAirtableField,
  quoteDouble,
  quoteODataString,
  quoteSingle,
} from './queryEscaping';

it('escapes quotes and backslashes in a single-quoted literal', () => {
  expect(quoteSingle(String.raw`O'Neil\x`)).toBe(String.raw`'O\'Neil\\x'`);
});

it('escapes quotes and backslashes in a double-quoted literal', () => {
  expect(quoteDouble(String.raw`"a"\b`)).toBe(String.raw`"\"a\"\\b"`);
});

it('doubles quotes in an OData literal', () => {
  expect(quoteODataString("O'Neil")).toBe("'O''Neil'");
});

it('escapes the reserved characters of SOSL', () => {
  expect(escapeSoslTerm('+1 (415) 555-0132}')).toBe(String.raw`\+1 \(415\) 555\-0132\}`);
});

it('escapes a closing brace in an Airtable field name', () => {
  expect(quoteAirtableField('Phone {work}')).toBe(String.raw`{Phone {work\}}`);
});
