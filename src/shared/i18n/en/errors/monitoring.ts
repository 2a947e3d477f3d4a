import type {MonitoringErrorCode} from '@domain';

export const monitoringErrors: Record<MonitoringErrorCode, string> = {
  emptyPhrase: 'Enter a word or phrase to listen for.',
  duplicatePhrase: 'You already have a keyword for “{{phrase}}”. Edit that one instead.',
  keywordRuleLimitReached: 'You can have up to {{limit, number}} keywords. Remove one first.',
};
