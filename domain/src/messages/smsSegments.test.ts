import {convertToPlainPunctuation, countSmsSegments} from './smsSegments';

it.each([
  ['no characters', '', 'GSM-7', 0],
  ['160 letters', 'a'.repeat(160), 'GSM-7', 1],
  ['161 letters', 'a'.repeat(161), 'GSM-7', 2],
  ['306 letters', 'a'.repeat(306), 'GSM-7', 2],
  ['307 letters', 'a'.repeat(307), 'GSM-7', 3],
  ['80 extension characters', '€'.repeat(80), 'GSM-7', 1],
  ['81 extension characters', '€'.repeat(81), 'GSM-7', 2],
  ['an extension character on a boundary', `${'a'.repeat(152)}€${'a'.repeat(152)}`, 'GSM-7', 3],
  ['line breaks', 'a\r\nb\nc', 'GSM-7', 1],
  ['70 Cyrillic letters', 'я'.repeat(70), 'UCS-2', 1],
  ['71 Cyrillic letters', 'я'.repeat(71), 'UCS-2', 2],
  ['135 Cyrillic letters', 'я'.repeat(135), 'UCS-2', 3],
  ['a surrogate pair on a boundary', `${'a'.repeat(66)}😀${'a'.repeat(66)}`, 'UCS-2', 3],
])('counts %s', (_description, body, encoding, segmentCount) => {
  expect(countSmsSegments(body)).toMatchObject({encoding, segmentCount});
});

it('reports the used and available units', () => {
  expect(countSmsSegments('€5')).toMatchObject({unitCount: 3, unitCapacity: 160});
  expect(countSmsSegments('a'.repeat(161))).toMatchObject({unitCount: 161, unitCapacity: 306});
});

it('needs 2 segments for 100 characters with a curly apostrophe, and 1 once it is straight', () => {
  const body = `It’s ${'a'.repeat(95)}`;

  expect(countSmsSegments(body)).toMatchObject({segmentCount: 2, nonGsmCharacters: ['’']});
  expect(countSmsSegments(convertToPlainPunctuation(body)).segmentCount).toBe(1);
});

it('converts punctuation without touching letters or emoji', () => {
  expect(convertToPlainPunctuation('“Zoë” – wait… 👩‍💻')).toBe('"Zoë" - wait... 👩‍💻');
});
