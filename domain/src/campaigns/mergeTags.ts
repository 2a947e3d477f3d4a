import {groupBy, sumBy} from 'es-toolkit';

import type {Contact} from '../contacts/contact';
import {countSmsSegments} from '../messages/smsSegments';

export type MergeFields = Pick<Contact, 'firstName' | 'lastName' | 'company'>;

export const MERGE_TAGS = [
  {name: 'first_name', field: 'firstName', defaultFallback: 'there'},
  {name: 'last_name', field: 'lastName', defaultFallback: ''},
  {name: 'company', field: 'company', defaultFallback: 'your company'},
] as const;

/** Matches every use of braces, balanced or not, with the space before it. */
const BRACED_TEXT_PATTERN = /( ?)(\{+[^{}]*\}+|\{+\w*|\}+)/g;

/** Parses "{name}" or "{name|fallback}". Returns null for any other text. */
function parseMergeTag(text: string): {field: keyof MergeFields; fallback: string} | null {
  const [, name, fallback] = text.match(/^\{\s*(\w+)\s*(?:\|([^{}]*))?\}$/) ?? [];
  const tag = MERGE_TAGS.find(candidate => candidate.name === name?.toLowerCase());
  return tag ? {field: tag.field, fallback: fallback?.trim() ?? tag.defaultFallback} : null;
}

export interface MergeTagMatch {
  text: string;
  isKnown: boolean;
  startIndex: number;
  endIndex: number;
}

export function findMergeTags(body: string): MergeTagMatch[] {
  return [...body.matchAll(BRACED_TEXT_PATTERN)].map(({index, 1: space = '', 2: text = ''}) => ({
    text,
    isKnown: parseMergeTag(text) !== null,
    startIndex: index + space.length,
    endIndex: index + space.length + text.length,
  }));
}

/** Replaces each known tag. A tag without a value or a fallback also removes the space before it. */
export function renderMergeTags(body: string, fields: Partial<MergeFields> = {}): string {
  const text = body.replace(BRACED_TEXT_PATTERN, (match, space: string, tagText: string) => {
    const tag = parseMergeTag(tagText);
    if (!tag) {
      return match;
    }
    const value = fields[tag.field]?.trim() || tag.fallback;
    return value && `${space}${value}`;
  });
  return text.trim();
}

/** Extrapolates from sample. The result is exact if sample holds all recipientCount recipients. */
export function estimateTotalSegments(
  body: string,
  sample: MergeFields[],
  recipientCount: number,
): number {
  // Segmenting is slow, and bodies that differ only in ASCII letters and digits segment identically.
  const textGroups = groupBy(
    sample.map(fields => renderMergeTags(body, fields)),
    text => text.replace(/[A-Za-z0-9 ]/g, 'x'),
  );
  const sampleSegmentCount = sumBy(
    Object.entries(textGroups),
    ([pattern, bodies]) => countSmsSegments(pattern).segmentCount * bodies.length,
  );
  return sample.length > 0 ? Math.round((sampleSegmentCount * recipientCount) / sample.length) : 0;
}
