import {createRuleMatcher, CURRENT_DOCUMENT_ID, type RuleMatcher} from '@domain';

import {getCollection, loadDocuments, type WorkspaceContext, type WorkspaceScope} from '../server';

type MatcherCache = Map<string, {version: string; matcher: RuleMatcher}>;

/** Keyed by instanceKey, then by workspaceId. */
const matcherCaches = new WeakMap<object, MatcherCache>();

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
  const cache: MatcherCache = matcherCaches.get(context.instanceKey) ?? new Map();
  matcherCaches.set(context.instanceKey, cache);
  const entry = cache.get(context.workspaceId);
  if (entry?.version === version) {
    return entry.matcher;
  }
  const matcher = createRuleMatcher(await loadDocuments(getCollection(context, 'keywordRules')));
  cache.set(context.workspaceId, {version, matcher});
  return matcher;
}
