import {deburr} from 'es-toolkit';

/** Scripts without spaces between words, and Hangul, whose particles attach to their word. */
const UNSPACED_SCRIPTS = 'Han Hiragana Katakana Hangul Thai Lao Khmer Myanmar Tibetan'.split(' ');
const UNSPACED = `[${UNSPACED_SCRIPTS.map(script => `\\p{Script=${script}}`).join('')}]`;
const CHARACTER = '[\\p{L}\\p{N}]\\p{M}*';
/** Punctuation that does not end a word: "can't" does not contain "can", nor "100,000" "100". */
const INFIX = "(?<=[nN])['’](?=[tT])|(?<=\\d)[.,](?=\\d)";
const TOKEN_PATTERN = new RegExp(
  `(?=${UNSPACED})${CHARACTER}|(?:(?!${UNSPACED})${CHARACTER}|${INFIX})+`,
  'gu',
);

/** Apostrophes, thousands separators, and the optional vowel marks of Hebrew and Arabic. */
const IGNORED_PATTERN = /['’ʼ]|[.,](?=\d{3})|[\u0591-\u05C7]|[\u064B-\u065F]/g;

/** A word, or one character of a script without spaces. */
export interface TextToken {
  /** The token without case and accents. */
  key: string;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** True if whitespace, and not just punctuation, separates it from the previous token. */
  followsSpace: boolean;
}

/** The upper-case step maps "ß" to "ss" and "ı" to "i". */
function normalizeToken(token: string): string {
  return deburr(token.normalize('NFKD')).replace(IGNORED_PATTERN, '').toUpperCase().toLowerCase();
}

export function tokenizeText(text: string): TextToken[] {
  const tokens: TextToken[] = [];
  for (const {0: token, index: startIndex} of text.matchAll(TOKEN_PATTERN)) {
    const separator = text.slice(tokens.at(-1)?.endIndex ?? startIndex, startIndex);
    tokens.push({
      key: normalizeToken(token),
      startIndex,
      endIndex: startIndex + token.length,
      followsSpace: /\s/.test(separator),
    });
  }
  return tokens;
}

/** Returns the tokens' keys, separated by single spaces. */
export function normalizeText(text: string): string {
  return tokenizeText(text)
    .map(({key}) => key)
    .join(' ');
}
