import {CLOSING_WORD_COUNT, GREETING_WORD_COUNT} from './review.config';
import {tokenizeText} from '../monitoring/tokenizeText';
import type {TranscriptSegment} from '../monitoring/transcriptSegment';

function compilePatterns(patterns: string[]): RegExp {
  return new RegExp(`\\b(${patterns.join('|')})\\b`);
}

const GREETING_PATTERN = compilePatterns([
  'hello|hi|welcome to',
  'good (morning|afternoon|evening)',
  'thank(s| you) for (calling|holding|waiting|taking my call)',
  'how (can|may) i (help|assist)',
  'my name is',
]);

const CLOSING_PATTERN = compilePatterns([
  'goodbye|bye|take care(?! of)',
  'anything else',
  '(have an?|enjoy (the rest of )?your) (\\w+ )?(day|morning|afternoon|evening|night|week|weekend)',
  'thank(s| you) (\\w+ ){0,2}for your (time|call|order|business)',
  '(speak|talk) (to you )?(soon|then|later)',
  // At the start of a call, the same words are a greeting.
  '(?<=(\\w+ ){4})thank(s| you) (\\w+ ){0,2}for calling',
]);

/** Frequent English words that other languages in Latin script do not share. */
const ENGLISH_WORD_PATTERN =
  /^(the|you|your|and|it|that|this|can|have|with|what|how|my|our|are|not|be|there|would|about|yes|thanks?|please|hello)$/;
const MIN_ENGLISH_WORD_SHARE = 0.08;
const LANGUAGE_SAMPLE_SEGMENT_COUNT = 50;
const MIN_LANGUAGE_SAMPLE_WORD_COUNT = 8;

interface SpokenWord {
  key: string;
  segment: TranscriptSegment;
}

function listWords(segments: TranscriptSegment[]): SpokenWord[] {
  return segments.flatMap(segment => tokenizeText(segment.text).map(({key}) => ({key, segment})));
}

/** Returns the segment in which the first match of pattern begins. */
function findPattern(words: SpokenWord[], pattern: RegExp): TranscriptSegment | undefined {
  const text = words.map(({key}) => key).join(' ');
  const matchIndex = text.search(pattern);
  const wordIndex = text.slice(0, matchIndex).split(' ').length - 1;
  return matchIndex === -1 ? undefined : words[wordIndex]?.segment;
}

export function findGreeting(agentSegments: TranscriptSegment[]): TranscriptSegment | undefined {
  return findPattern(listWords(agentSegments).slice(0, GREETING_WORD_COUNT), GREETING_PATTERN);
}

export function findClosing(agentSegments: TranscriptSegment[]): TranscriptSegment | undefined {
  return findPattern(listWords(agentSegments).slice(-CLOSING_WORD_COUNT), CLOSING_PATTERN);
}

/** A conversation that is too short to tell counts as English. */
export function isEnglish(segments: TranscriptSegment[]): boolean {
  const words = listWords(segments.slice(0, LANGUAGE_SAMPLE_SEGMENT_COUNT));
  const englishWords = words.filter(({key}) => ENGLISH_WORD_PATTERN.test(key));
  return (
    words.length < MIN_LANGUAGE_SAMPLE_WORD_COUNT ||
    englishWords.length / words.length >= MIN_ENGLISH_WORD_SHARE
  );
}
