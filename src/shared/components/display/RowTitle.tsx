import {useState, type ReactNode} from 'react';
import {useWindowDimensions, type ViewProps} from 'react-native';

import {MAX_FONT_SCALE, typography, type TextVariant} from '@shared/theme';

import {Row} from '../primitives/Flex';
import {Text, type TextProps} from '../primitives/Text';

/** A shorter word fits the narrowest row, so its title needs no measurement. */
const MIN_MEASURED_WORD_LENGTH = 11;
/** The mean width of a semibold character, relative to fontSize. */
const CHARACTER_WIDTH_RATIO = 0.57;

interface RowTitleProps extends Pick<TextProps, 'children' | 'color' | 'numberOfLines' | 'role'> {
  variant?: TextVariant;
  /** Follows the text on its line. */
  accessory?: ReactNode;
}

/** A line can also break after a hyphen. */
function getLongestWordLength(text: string): number {
  return Math.max(0, ...(text.match(/[^\s-]+-?/g) ?? []).map(({length}) => length));
}

function TitleLine({
  accessory,
  onLayout,
  ...textProps
}: RowTitleProps & Pick<ViewProps, 'onLayout'>) {
  return (
    <Row gap="xs" onLayout={onLayout}>
      <Text {...textProps} />
      {accessory}
    </Row>
  );
}

function MeasuredTitleLine({
  wordWidth,
  numberOfLines,
  ...props
}: RowTitleProps & {wordWidth: number}) {
  const {fontScale} = useWindowDimensions();
  const [lineWidth, setLineWidth] = useState(Infinity);
  const canWrap = wordWidth * Math.min(fontScale, MAX_FONT_SCALE) <= lineWidth;
  return (
    <TitleLine
      {...props}
      numberOfLines={canWrap ? numberOfLines : 1}
      onLayout={event => setLineWidth(event.nativeEvent.layout.width)}
    />
  );
}

/** Wraps between words. If a word is wider than the line, it is one line with an ellipsis instead. */
export function RowTitle({variant = 'title', ...props}: RowTitleProps) {
  const wordLength = typeof props.children === 'string' ? getLongestWordLength(props.children) : 0;
  if (wordLength < MIN_MEASURED_WORD_LENGTH) {
    return <TitleLine {...props} variant={variant} />;
  }
  const wordWidth = wordLength * CHARACTER_WIDTH_RATIO * typography[variant].fontSize;
  return <MeasuredTitleLine {...props} variant={variant} wordWidth={wordWidth} />;
}
