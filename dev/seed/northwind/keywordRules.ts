import {camelCase} from 'es-toolkit';

import type {KeywordRule, KeywordRuleFields} from '@domain';

import {buildKeywordRule} from '../../builders/supervision';

type RuleRow = [
  phrase: string,
  speaker: KeywordRuleFields['speaker'],
  severity: KeywordRuleFields['severity'],
  advice?: string,
];

/** A rule raises a live alert if it has advice. */
const RULE_ROWS: RuleRow[] = [
  ['guarantee', 'agent', 'warning', 'Avoid promising results. Offer the trial.'],
  ['nothing I can do', 'agent', 'critical', 'Say what you can do, or offer a callback.'],
  ['calm down', 'agent', 'warning'],
  ['complaint', 'customer', 'warning', 'Apologize, take notes and offer a call from a manager.'],
  ['legal action', 'anyone', 'critical', 'Don’t argue or admit fault. Bring in a supervisor.'],
  ['card number', 'anyone', 'info', 'Pause the recording before they read it out.'],
  ['cancel', 'customer', 'info'],
  ['refund', 'anyone', 'info'],
  ['current supplier', 'customer', 'info'],
];

export const NORTHWIND_KEYWORD_RULES: KeywordRule[] = RULE_ROWS.map(
  ([phrase, speaker, severity, advice = '']) =>
    buildKeywordRule({
      id: camelCase(phrase),
      phrase,
      speaker,
      severity,
      advice,
      liveAlert: advice !== '',
    }),
);
