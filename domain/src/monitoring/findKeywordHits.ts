import {range, uniq} from 'es-toolkit';

import {tokenizeText, type TextToken} from './tokenizeText';

export interface PhraseMatch {
  phrase: string;
  startIndex: number;
  /** Exclusive, so text.slice(startIndex, endIndex) is the matched text. */
  endIndex: number;
}

export type PhraseMatcher = (text: string) => PhraseMatch[];

/** Maps the offset of each inner token boundary in the joined keys to whether it is a space. */
function getBoundaries(tokens: TextToken[]): Map<number, boolean> {
  const boundaries = new Map<number, boolean>();
  let offset = 0;
  for (const {key, followsSpace} of tokens) {
    boundaries.set(offset, offset > 0 && followsSpace);
    offset += key.length;
  }
  return boundaries;
}

function hasBoundaryAtEachSpace(tokens: TextToken[], spacedTokens: TextToken[]): boolean {
  const boundaries = getBoundaries(tokens);
  return [...getBoundaries(spacedTokens)].every(
    ([offset, isSpace]) => !isSpace || boundaries.has(offset),
  );
}

/** Punctuation equals a space or nothing: "e-mail" matches "email", but "now here" not "nowhere". */
function hasSameWords(first: TextToken[], second: TextToken[]): boolean {
  return hasBoundaryAtEachSpace(first, second) && hasBoundaryAtEachSpace(second, first);
}

/** Indexes phrases once. The matcher's time depends on the text, not on the number of phrases. */
export function createPhraseMatcher(phrases: string[]): PhraseMatcher {
  /** Has an entry for every prefix of a phrase's joined keys, listing the phrases that end there. */
  const candidatesByPrefix = new Map<string, {phrase: string; tokens: TextToken[]}[]>();
  for (const phrase of uniq(phrases)) {
    const tokens = tokenizeText(phrase);
    const joinedKeys = tokens.map(({key}) => key).join('');
    for (const index of range(joinedKeys.length)) {
      const prefix = joinedKeys.slice(0, index + 1);
      candidatesByPrefix.set(prefix, candidatesByPrefix.get(prefix) ?? []);
    }
    candidatesByPrefix.get(joinedKeys)?.push({phrase, tokens});
  }

  function findMatchesAt({startIndex}: TextToken, firstIndex: number, tokens: TextToken[]) {
    const matches: PhraseMatch[] = [];
    let prefix = '';
    for (let index = firstIndex; ; index++) {
      const token = tokens[index];
      const candidates = token && candidatesByPrefix.get(prefix + token.key);
      if (!candidates) {
        return matches;
      }
      prefix += token.key;
      for (const candidate of candidates) {
        if (hasSameWords(candidate.tokens, tokens.slice(firstIndex, index + 1))) {
          matches.push({phrase: candidate.phrase, startIndex, endIndex: token.endIndex});
        }
      }
    }
  }

  return text => tokenizeText(text).flatMap(findMatchesAt);
}

/** Finds whole-word occurrences, ignoring case, accents and punctuation, in order of position. */
export function findKeywordHits(text: string, phrases: string[]): PhraseMatch[] {
  return createPhraseMatcher(phrases)(text);
}
