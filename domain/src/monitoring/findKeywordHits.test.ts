import {findKeywordHits} from './findKeywordHits';

function listMatchedTexts(text: string, ...phrases: string[]): string[] {
  return findKeywordHits(text, phrases).map(hit => text.slice(hit.startIndex, hit.endIndex));
}

it('returns the phrase with its indexes in the original text', () => {
  expect(findKeywordHits('🙂 I GUARANTEE it', ['guarantee'])).toEqual([
    {phrase: 'guarantee', startIndex: 5, endIndex: 14},
  ]);
});

it.each([
  ['accents in the text', 'Je veux résilier.', 'resilier', 'résilier'],
  ['accents in the phrase', 'la cancelacion', 'Cancelación', 'cancelacion'],
  ['a decomposed accent', 'un cafe\u0301 noir', 'café', 'cafe\u0301'],
  ['a sharp s', 'Hauptstrasse 1', 'Hauptstraße', 'Hauptstrasse'],
  ['a Turkish capital I', 'İPTAL et', 'iptal', 'İPTAL'],
  ['full-width letters', 'ＲＥＦＵＮＤ now', 'refund', 'ＲＥＦＵＮＤ'],
  ['Arabic vowel marks', 'هذا ضَمَان', 'ضمان', 'ضَمَان'],
  ['punctuation between words', 'Your money... back!', 'money back', 'money... back'],
  ['a hyphen for a space', 'a money-back offer', 'money back', 'money-back'],
  ['a space for a hyphen', 'it is risk free', 'risk-free', 'risk free'],
  ['a hyphen inside a word', 'by e-mail', 'email', 'e-mail'],
  ['a curly apostrophe', 'I can’t help', "can't help", 'can’t help'],
  ['a missing apostrophe', 'I cant help', "can't help", 'cant help'],
  ['a possessive', 'Acme’s price', 'acme', 'Acme'],
  ['an elided article', "de l'argent", 'argent', 'argent'],
  ['a thousands separator', 'over 1,000 seats', '1000 seats', '1,000 seats'],
  ['Chinese', '我们保证退款。', '保证', '保证'],
  ['Chinese with a space', '我们保 证退款', '保证', '保 证'],
  ['Japanese', '返金を保証します', '保証', '保証'],
  ['Thai', 'เรารับประกันสินค้า', 'รับประกัน', 'รับประกัน'],
  ['a Korean particle', '환불을 원해요', '환불', '환불'],
  ['a Latin word between Chinese characters', '我要买iPhone手机', 'iphone', 'iPhone'],
])('matches despite %s', (_description, text, phrase, expectedText) => {
  expect(listMatchedTexts(text, phrase)).toEqual([expectedText]);
});

it.each([
  ['a prefix of a word', 'It is guaranteed', 'guarantee'],
  ['a suffix of a word', 'One more issue', 'sue'],
  ['a prefix of a Cyrillic word', 'гарантировать', 'гарант'],
  ['the stem of a negation', 'I can’t', 'can'],
  ['part of a number', 'about 100,000', '100'],
  ['a decimal without its point', '1.5 percent', '15 percent'],
  ['two words as one', 'It is now here', 'nowhere'],
  ['one word as two', 'It is nowhere', 'now here'],
  ['words with another between them', 'money is back', 'money back'],
  ['a different Devanagari vowel', 'काम', 'कम'],
  ['a voiced kana', 'がき', 'かき'],
  ['a phrase as a regular expression', 'anything', '.*'],
  ['an empty phrase', 'anything', ''],
])('does not match %s', (_description, text, phrase) => {
  expect(findKeywordHits(text, [phrase])).toEqual([]);
});

it('returns every occurrence in order, including nested phrases', () => {
  expect(listMatchedTexts('Money back, I said money', 'money back', 'money')).toEqual([
    'Money',
    'Money back',
    'money',
  ]);
});

it('reports a repeated phrase once per occurrence', () => {
  expect(listMatchedTexts('a refund', 'refund', 'refund')).toEqual(['refund']);
});
