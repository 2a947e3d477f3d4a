import {randomUUID} from 'node:crypto';

import type {KeywordRule} from '@domain';
import {getRuleVersionRef} from '@functions/monitoring/loadRuleMatcher';
import type {WorkspaceScope} from '@functions/server';

import {writeDocuments} from '../seed/writeDocuments';

/** Also renews the version, without which the server would not load the rules. */
export async function storeKeywordRules(
  scope: WorkspaceScope,
  rules: KeywordRule[],
): Promise<void> {
  await writeDocuments(scope, 'keywordRules', rules);
  await getRuleVersionRef(scope).set({version: randomUUID()});
}
