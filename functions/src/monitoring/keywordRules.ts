import {randomUUID} from 'node:crypto';

import {
  areRulesOverlapping,
  assertBelowLimit,
  CommandError,
  createKeywordRule,
  hasTranscription,
  MAX_KEYWORD_RULE_COUNT,
  type KeywordRule,
} from '@domain';

import {getRuleVersionRef} from './loadRuleMatcher';
import {
  addGuardedWrite,
  countDocuments,
  getCollection,
  loadDocuments,
  loadPlan,
  retryOnConflict,
  type CommandHandler,
  type WorkspaceScope,
} from '../server';

async function assertRuleAllowed(scope: WorkspaceScope, rule: KeywordRule): Promise<void> {
  const collection = getCollection(scope, 'keywordRules');
  const [plan, storedRule, ruleCount, samePhraseRules] = await Promise.all([
    loadPlan(scope),
    collection.doc(rule.id).get(),
    countDocuments(collection),
    loadDocuments(collection.where('normalizedPhrase', '==', rule.normalizedPhrase)),
  ]);
  if (!hasTranscription(plan.features)) {
    throw new CommandError('featureNotInPlan', `Plan ${plan.id} does not include transcription`);
  }
  const duplicate = samePhraseRules.find(candidate => areRulesOverlapping(candidate, rule));
  if (duplicate) {
    const {id, phrase} = duplicate;
    throw new CommandError('duplicatePhrase', `Rule ${rule.id} overlaps rule ${id}`, {phrase});
  }
  if (!storedRule.exists) {
    assertBelowLimit('keywordRuleLimitReached', ruleCount, MAX_KEYWORD_RULE_COUNT);
  }
}

export const saveKeywordRule: CommandHandler<'saveKeywordRule'> = (context, {ruleId, ...fields}) =>
  retryOnConflict(async () => {
    const rule = createKeywordRule(ruleId, fields);
    // Read before the checks, so that its precondition also guards their reads.
    const versionSnapshot = await getRuleVersionRef(context).get();
    await assertRuleAllowed(context, rule);
    const batch = context.firestore.batch();
    batch.set(getCollection(context, 'keywordRules').doc(ruleId), rule);
    addGuardedWrite(batch, versionSnapshot, {version: randomUUID()});
    await batch.commit();
  });

export const deleteKeywordRule: CommandHandler<'deleteKeywordRule'> = async (context, {ruleId}) => {
  await context.firestore
    .batch()
    .delete(getCollection(context, 'keywordRules').doc(ruleId))
    .set(getRuleVersionRef(context), {version: randomUUID()})
    .commit();
};
