import {Caption, Column, HighlightedText} from '@shared/components';
import {joinDetails} from '@shared/utils';

import {formatPosition, type TranscriptLine} from '../services/buildTranscriptLines';

export function TranscriptLineText({line}: {line: TranscriptLine}) {
  return (
    <Column gap="xxs">
      <Caption>{joinDetails(line.speakerName, formatPosition(line.positionMs))}</Caption>
      <HighlightedText text={line.text} ranges={line.highlights} />
    </Column>
  );
}
