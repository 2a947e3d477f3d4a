import {EXCLUSION_REASONS, type ExclusionCounts, type ExclusionReason} from '@domain';
import {i18n} from '@shared/i18n';
import type {Tone} from '@shared/theme';

const EXCLUSION_TONES: Record<ExclusionReason, Tone> = {
  optedOut: 'warning',
  landline: 'neutral',
  blocked: 'danger',
  overLimit: 'accent',
};

/** Returns a labelled bar segment for each reason that excludes someone. */
export function listExclusionSegments(exclusions: ExclusionCounts) {
  return EXCLUSION_REASONS.filter(reason => exclusions[reason] > 0).map(reason => ({
    value: exclusions[reason],
    tone: EXCLUSION_TONES[reason],
    label: i18n.t(`campaigns.exclusions.${reason}`, {count: exclusions[reason]}),
  }));
}
