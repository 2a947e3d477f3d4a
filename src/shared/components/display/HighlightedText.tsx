import {uniq} from 'es-toolkit';

import {createStyles, fonts} from '@shared/theme';

import {Text, type TextProps} from '../primitives/Text';

export interface TextRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

interface HighlightedTextProps extends TextProps {
  text: string;
  /** May overlap and be in any order. */
  ranges: TextRange[];
}

function splitText(text: string, ranges: TextRange[]) {
  const boundaries = uniq([0, ...ranges.flatMap(range => [range.startIndex, range.endIndex])]);
  return boundaries
    .sort((first, second) => first - second)
    .map((offset, index) => ({
      content: text.slice(offset, boundaries[index + 1]),
      isHighlighted: ranges.some(range => range.startIndex <= offset && offset < range.endIndex),
    }));
}

export function HighlightedText({text, ranges, ...props}: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <Text {...props}>
      {splitText(text, ranges).map(({content, isHighlighted}, index) =>
        isHighlighted ? (
          <Text key={index} style={styles.highlight}>
            {content}
          </Text>
        ) : (
          content
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({colors}) => ({
  highlight: {
    fontFamily: fonts.semibold,
    color: colors.onHighlight,
    backgroundColor: colors.highlight,
  },
}));
