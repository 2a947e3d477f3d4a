import {z} from 'zod';

import type {Alert} from './alert';
import {keywordRuleFieldsSchema, type KeywordRule} from './keywordRule';
import type {TranscriptChunk} from './transcriptChunk';
import {defineCommand} from '../api/defineCommand';
import {idSchema} from '../common';

export const MAX_ALERTS_PER_COMMAND = 100;

export const monitoringCommands = {
  /** Creates or replaces a rule. The app generates ruleId, so a repeated request adds one rule. */
  saveKeywordRule: defineCommand({
    access: 'admin',
    input: keywordRuleFieldsSchema.extend({ruleId: idSchema}),
  }),
  deleteKeywordRule: defineCommand({access: 'admin', input: z.object({ruleId: idSchema})}),
  /** Needs no paid feature, so that alerts can still be cleared after a downgrade. */
  acknowledgeAlerts: defineCommand({
    access: 'supervisor',
    input: z.object({alertIds: z.array(idSchema).min(1).max(MAX_ALERTS_PER_COMMAND)}),
  }),
};

export type MonitoringErrorCode = 'emptyPhrase' | 'duplicatePhrase' | 'keywordRuleLimitReached';

export interface MonitoringCollections {
  alerts: Alert;
  keywordRules: KeywordRule;
  /** One document, whose version changes in every commit to keywordRules. */
  keywordRuleVersions: {version: string};
  transcriptChunks: TranscriptChunk;
}
