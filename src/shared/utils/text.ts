import {compact, deburr, initial, last} from 'es-toolkit';

import {i18n} from '../i18n';

/** Returns the initials of the first and last words, or "" if no word has a letter. */
export function getInitials(name: string): string {
  const [first = '', ...others] = compact(name.split(/\s+/).map(word => word.match(/\p{L}/u)?.[0]));
  return `${first}${others.pop() ?? ''}`.toUpperCase();
}

/** Joins the non-empty parts: "Inbound · Support · 4:52". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}

/** "Sales, Support +2" */
export function formatList(items: readonly string[], maxItemCount = 3): string {
  const visibleItems = items.slice(0, maxItemCount).join(', ');
  const count = items.length - maxItemCount;
  return count > 0 ? i18n.t('formats.truncatedList', {items: visibleItems, count}) : visibleItems;
}

/** "Sales, Support and Billing" or "Sales, Support and 2 more", for use inside a sentence. */
export function formatSentenceList(items: readonly string[], maxItemCount = 3): string {
  const count = items.length - maxItemCount;
  const parts =
    count > 0 ? [...items.slice(0, maxItemCount), i18n.t('formats.omittedItems', {count})] : items;
  const lastItem = last(parts) ?? '';
  return parts.length > 1
    ? i18n.t('formats.sentenceList', {items: initial(parts).join(', '), lastItem})
    : lastItem;
}

/** True if text contains every word of query, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = deburr(text).toLowerCase();
  const queryWords = deburr(query).toLowerCase().split(/\s+/);
  return queryWords.every(word => normalizedText.includes(word));
}

export function getFirstName(name: string | null): string {
  return name?.split(' ')[0] ?? '';
}
