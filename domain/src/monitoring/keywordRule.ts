import {z} from 'zod';

import {MAX_ADVICE_LENGTH, MAX_PHRASE_LENGTH} from './monitoring.config';
import {normalizeText} from './tokenizeText';
import type {PaidFeature} from '../billing/plan';

/** In ascending order. */
export const KEYWORD_SEVERITIES = ['info', 'warning', 'critical'] as const;
export type KeywordSeverity = (typeof KEYWORD_SEVERITIES)[number];

export const KEYWORD_SPEAKERS = ['anyone', 'agent', 'customer'] as const;

/** Calls are transcribed, and keyword rules apply, on a plan that has any of these. */
export const TRANSCRIPTION_FEATURES: PaidFeature[] = ['monitoring', 'speechAnalytics'];

export function hasTranscription(features: PaidFeature[]): boolean {
  return TRANSCRIPTION_FEATURES.some(feature => features.includes(feature));
}

export const keywordRuleFieldsSchema = z.object({
  phrase: z
    .string()
    .trim()
    .max(MAX_PHRASE_LENGTH)
    .refine(phrase => normalizeText(phrase) !== '', 'emptyPhrase'),
  severity: z.enum(KEYWORD_SEVERITIES),
  /** Whose speech the rule applies to. */
  speaker: z.enum(KEYWORD_SPEAKERS),
  liveAlert: z.boolean(),
  /** Shown to the agent with a live alert. May be empty. */
  advice: z.string().trim().max(MAX_ADVICE_LENGTH),
});
export type KeywordRuleFields = z.infer<typeof keywordRuleFieldsSchema>;

export interface KeywordRule extends KeywordRuleFields {
  id: string;
  normalizedPhrase: string;
}

export function createKeywordRule(id: string, fields: KeywordRuleFields): KeywordRule {
  return {...fields, id, normalizedPhrase: normalizeText(fields.phrase)};
}

/** True if two different rules would match the same words of the same speaker. */
export function areRulesOverlapping(first: KeywordRule, second: KeywordRule): boolean {
  return (
    first.id !== second.id &&
    first.normalizedPhrase === second.normalizedPhrase &&
    (first.speaker === second.speaker || [first.speaker, second.speaker].includes('anyone'))
  );
}
