import {sortBy} from 'es-toolkit';

import {createPhraseMatcher, type PhraseMatch} from './findKeywordHits';
import type {KeywordRule, KeywordSeverity} from './keywordRule';
import {MAX_INTERRUPTED_PHRASE_GAP_MS, MAX_PHRASE_GAP_MS} from './monitoring.config';
import type {Speaker, TranscriptSegment} from './transcriptSegment';

export interface KeywordHit {
  ruleId: string;
  /** The rule's phrase. */
  keyword: string;
  severity: KeywordSeverity;
  speaker: Speaker;
  /** The startMs of the segment in which the phrase begins. */
  startMs: number;
  /** The matched text in each segment that the phrase spans. */
  ranges: {segmentId: string; startIndex: number; endIndex: number}[];
}

export interface RuleHit {
  rule: KeywordRule;
  hit: KeywordHit;
}

/** Accepts segments in any order, and returns hits in order of startMs. */
export type RuleMatcher = (segments: TranscriptSegment[]) => RuleHit[];

/** Groups each speaker's consecutive segments. */
function groupIntoUtterances(segments: TranscriptSegment[]): TranscriptSegment[][] {
  const utterances: TranscriptSegment[][] = [];
  const utterancesByUserId = new Map<string | null, TranscriptSegment[]>();
  const sortedSegments = sortBy(segments, ['startMs']);
  sortedSegments.forEach((segment, index) => {
    const utterance = utterancesByUserId.get(segment.userId) ?? [];
    const previous = utterance.at(-1);
    const isInterrupted = previous !== sortedSegments[index - 1];
    const maxGapMs = isInterrupted ? MAX_INTERRUPTED_PHRASE_GAP_MS : MAX_PHRASE_GAP_MS;
    if (previous && segment.startMs - (previous.startMs + previous.durationMs) <= maxGapMs) {
      utterance.push(segment);
    } else {
      const nextUtterance = [segment];
      utterances.push(nextUtterance);
      utterancesByUserId.set(segment.userId, nextUtterance);
    }
  });
  return utterances;
}

export function joinSegmentTexts(segments: TranscriptSegment[]): string {
  return segments.map(({text}) => text).join(' ');
}

/** Converts a match in joinSegmentTexts(utterance) to its part in each segment. */
function splitMatch(match: PhraseMatch, utterance: TranscriptSegment[]) {
  let offset = 0;
  return utterance.flatMap(segment => {
    const startIndex = Math.max(match.startIndex - offset, 0);
    const endIndex = Math.min(match.endIndex - offset, segment.text.length);
    offset += segment.text.length + 1;
    const range = {segmentId: segment.id, startIndex, endIndex};
    return startIndex < endIndex ? [{segment, range}] : [];
  });
}

export function createRuleMatcher(rules: KeywordRule[]): RuleMatcher {
  const findMatches = createPhraseMatcher(rules.map(({phrase}) => phrase));

  function createHits(match: PhraseMatch, utterance: TranscriptSegment[]): RuleHit[] {
    const parts = splitMatch(match, utterance);
    if (!parts[0]) {
      return [];
    }
    const {speaker, startMs} = parts[0].segment;
    const fields = {keyword: match.phrase, speaker, startMs, ranges: parts.map(({range}) => range)};
    return rules
      .filter(rule => rule.phrase === match.phrase && ['anyone', speaker].includes(rule.speaker))
      .map(rule => ({rule, hit: {ruleId: rule.id, severity: rule.severity, ...fields}}));
  }

  return segments => {
    const ruleHits = groupIntoUtterances(segments).flatMap(utterance =>
      findMatches(joinSegmentTexts(utterance)).flatMap(match => createHits(match, utterance)),
    );
    return sortBy(ruleHits, [({hit}) => hit.startMs]);
  };
}
