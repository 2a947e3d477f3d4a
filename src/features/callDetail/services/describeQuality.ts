import {
  MIN_GOOD_SCORE,
  MIN_PASSING_SCORE,
  TARGET_HOLD_COUNT,
  TARGET_HOLD_SECONDS,
  TARGET_TALK_SHARE,
  type QualityEvidence,
} from '@domain';
import {i18n} from '@shared/i18n';
import {formatDuration, formatPercent, formatSentenceList} from '@shared/utils';

export const PART_ICONS = {
  greeting: 'hand-wave-outline',
  keywords: 'comment-alert-outline',
  talkRatio: 'scale-balance',
  holds: 'phone-paused-outline',
  closing: 'handshake-outline',
  sentiment: 'emoticon-outline',
} as const;

export function getScoreTone(score: number): 'success' | 'warning' | 'danger' {
  if (score >= MIN_GOOD_SCORE) {
    return 'success';
  }
  return score >= MIN_PASSING_SCORE ? 'warning' : 'danger';
}

/** share (0-1) is the fraction of a part's points. */
export function getPartTone(share: number): 'success' | 'warning' | 'danger' {
  if (share === 1) {
    return 'success';
  }
  return share >= 0.5 ? 'warning' : 'danger';
}

function formatQuote(text: string): string {
  return i18n.t('callDetail.quality.quote', {text});
}

export function formatEvidence(evidence: QualityEvidence): string {
  switch (evidence.name) {
    case 'greeting':
    case 'closing':
      return evidence.isFound
        ? formatQuote(evidence.text)
        : i18n.t(`callDetail.quality.missing.${evidence.name}`, {text: evidence.text});
    case 'keywords':
      return evidence.violationCount === 0
        ? i18n.t('callDetail.quality.noViolations')
        : i18n.t('callDetail.quality.violations', {
            count: evidence.violationCount,
            phrases: formatSentenceList(evidence.phrases.map(formatQuote)),
          });
    case 'talkRatio':
      return i18n.t('callDetail.quality.talkShare', {
        share: formatPercent(evidence.agentShare),
        min: formatPercent(TARGET_TALK_SHARE.min),
        max: formatPercent(TARGET_TALK_SHARE.max),
      });
    case 'holds':
      return evidence.holdCount === 0
        ? i18n.t('callDetail.quality.noHolds')
        : i18n.t('callDetail.quality.holds', {
            count: evidence.holdCount,
            longest: formatDuration(evidence.longestSeconds),
            target: formatDuration(TARGET_HOLD_SECONDS),
            targetCount: TARGET_HOLD_COUNT,
          });
    case 'sentiment':
      return i18n.t(`callDetail.quality.moods.${evidence.sentiment}`);
  }
}
