import {range} from 'es-toolkit';

import {assertImportSize, readCsvTable} from './readCsvTable';
import {runSteps} from './steps';

function readRows(text: string) {
  return runSteps(readCsvTable(text)).rows;
}

it.each([
  ['commas', 'Name,Phone\nAna,+12125550147\n'],
  ['semicolons', 'Name;Phone\nAna;+12125550147'],
  ['tabs', 'Name\tPhone\nAna\t+12125550147'],
  ['vertical bars', 'Name|Phone\nAna|+12125550147'],
  ['Windows line endings', 'Name,Phone\r\n"Ana","+12125550147"\r\n'],
  ['classic Mac line endings', 'Name,Phone\rAna,+12125550147\r'],
  ['padding and upper case', ' NAME , PHONE \n Ana , +12125550147 '],
  ['blank rows', '\n,\nName,Phone\n,\n\nAna,+12125550147\n,\n'],
  ['a title above the header', 'Customers, January\n\nName;Phone\nAna;+12125550147'],
  ['unknown headers under a title', 'Lista\nNimi;Puhelin\nAna;+12125550147'],
  ['no header', 'Ana,+12125550147'],
])('reads the same row from a file with %s', (_variant, text) => {
  expect(readRows(text).map(({cells}) => cells)).toEqual([['Ana', '+12125550147']]);
});

it('numbers rows as a spreadsheet does', () => {
  const rows = readRows('Title\nPhone,Notes\n1,"two\nlines"\n\n2,');

  expect(rows.map(({rowNumber}) => rowNumber)).toEqual([3, 5]);
});

it('keeps quoted line breaks whole across the slices of a large file', () => {
  const expectedCells = range(5000).map(index => [`${index}`, `say "${index}",\nagain`]);
  const lines = range(5000).map(index => `${index},"say ""${index}"",\nagain"`);

  const rows = readRows(['Phone,Notes', ...lines].join('\n'));

  expect(rows.map(({cells}) => cells)).toEqual(expectedCells);
});

it('reads a row that is longer than a slice', () => {
  expect(readRows(`Phone,Notes\n1,${'x'.repeat(100_000)}\n2,short`)).toHaveLength(2);
});

it('accepts 100,000 rows', () => {
  expect(readRows(`Phone\n${'1\n'.repeat(100_000)}`)).toHaveLength(100_000);
});

it.each([
  ['100,001 rows', 'csvTooManyRows', `Phone\n${'1\n'.repeat(100_001)}`],
  ['decoded Windows-1252', 'csvNotUtf8', 'Name,Phone\nZo\uFFFD,+14155550132'],
  ['decoded UTF-16', 'csvNotUtf8', 'P\0h\0o\0n\0e\0'],
  ['an empty file', 'csvEmpty', ''],
  ['a header alone', 'csvEmpty', 'Name,Phone\n'],
])('refuses %s with %s', (_description, code, text) => {
  expect(() => readRows(text)).toThrow(expect.objectContaining({code}));
});

it('names the row whose unclosed quote would absorb the rows below it', () => {
  expect(() => readRows('Name,Phone\nAna,1\n"Tom,2\nMia,3')).toThrow(
    expect.objectContaining({code: 'csvUnclosedQuote', params: {rowNumber: 3}}),
  );
});

it('refuses a file over 20 MB', () => {
  expect(() => assertImportSize(20 * 1024 * 1024 + 1)).toThrow(
    expect.objectContaining({code: 'csvTooLarge', params: {limit: 20}}),
  );
});
