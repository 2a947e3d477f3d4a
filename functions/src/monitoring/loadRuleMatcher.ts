import {createRuleMatcher, CURRENT_DOCUMENT_ID, type RuleMatcher} from '@domain';

import {
  defineInstanceState,
  getCollection,
  loadDocuments,
  type WorkspaceContext,
  type WorkspaceScope,
} from '../server';

const getMatchersByWorkspaceId = defineInstanceState(
  () => new Map<string, {version: string; matcher: RuleMatcher}>(),
);

export function getRuleVersionRef(scope: WorkspaceScope) {
  return getCollection(scope, 'keywordRuleVersions').doc(CURRENT_DOCUMENT_ID);
}

/** Reads the rules once per version and instance. version is undefined until a rule is saved. */
export async function loadRuleMatcher(
  context: WorkspaceContext,
  version: string | undefined,
): Promise<RuleMatcher> {
  if (version === undefined) {
    return createRuleMatcher([]);
  }
  const cache = getMatchersByWorkspaceId(context);
  const entry = cache.get(context.workspaceId);
  if (entry?.version === version) {
    return entry.matcher;
  }
  const matcher = createRuleMatcher(await loadDocuments(getCollection(context, 'keywordRules')));
  cache.set(context.workspaceId, {version, matcher});
  return matcher;
}
