import {compact, sum} from 'es-toolkit';

import {SENTIMENT_THRESHOLD} from './review.config';
import {isEnglish} from './speechPatterns';
import type {TranscriptSegment} from '../monitoring/transcriptSegment';

export type Sentiment = 'positive' | 'neutral' | 'negative';

/**
 * Classifies the mean of the customer's non-zero scores, in which the nth score has weight n, because
 * the end of a call says most about its result. Null without scores, or if the call is not in English.
 */
export function classifySentiment(segments: TranscriptSegment[]): Sentiment | null {
  if (segments.every(({sentimentScore}) => sentimentScore === null) || !isEnglish(segments)) {
    return null;
  }
  const scores = compact(segments.map(({sentimentScore}) => sentimentScore));
  const totalWeight = (scores.length * (scores.length + 1)) / 2;
  const meanScore = sum(scores.map((score, index) => (score * (index + 1)) / totalWeight));
  if (Math.abs(meanScore) < SENTIMENT_THRESHOLD) {
    return 'neutral';
  }
  return meanScore > 0 ? 'positive' : 'negative';
}
