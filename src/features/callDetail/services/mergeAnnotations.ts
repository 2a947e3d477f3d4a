import {sortBy} from 'es-toolkit';

import type {ReadDocument} from '@core/backend';

import type {TranscriptLine} from './buildTranscriptLines';

export type Annotation =
  ({type: 'line'} & TranscriptLine) | ({type: 'comment'} & ReadDocument<'reviewComments'>);

/** A comment follows the line during which it was made. Comments without a position come first. */
export function mergeAnnotations(
  lines: TranscriptLine[],
  comments: ReadDocument<'reviewComments'>[] = [],
): Annotation[] {
  const annotations: Annotation[] = [
    ...lines.map(line => ({type: 'line' as const, ...line})),
    ...sortBy(comments, ['createdAt']).map(comment => ({type: 'comment' as const, ...comment})),
  ];
  return sortBy(annotations, [({positionMs}) => positionMs ?? -1]);
}
