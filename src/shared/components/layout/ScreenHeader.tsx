import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing} from '@shared/theme';

import {Row} from '../primitives/Flex';
import {Caption, Text} from '../primitives/Text';

export const HEADER_HEIGHT = 52;

const TITLE_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  /** A badge or an avatar at the start of the header. */
  leading?: ReactNode;
  /** A badge, an avatar or a LinkButton at the end of the header. */
  trailing?: ReactNode;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  backButton,
  leading,
  trailing,
  actions,
}: ScreenHeaderProps & {backButton: ReactNode}) {
  const [startWidth, setStartWidth] = useState(MIN_TOUCH_SIZE);
  const [endWidth, setEndWidth] = useState(MIN_TOUCH_SIZE);
  // Both sides take the wider side's width, which centers the title on the screen.
  const sideStyle = title ? {minWidth: Math.max(startWidth, endWidth)} : undefined;
  return (
    <Row gap="xs" style={styles.header}>
      <Row style={sideStyle}>
        <Row gap="none" onLayout={event => setStartWidth(event.nativeEvent.layout.width)}>
          {backButton}
          {leading ? (
            <Row gap="sm" style={styles.leading}>
              {leading}
            </Row>
          ) : null}
        </Row>
      </Row>
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant="header" {...TITLE_PROPS}>
            {title}
          </Text>
        ) : null}
        {subtitle ? <Caption {...TITLE_PROPS}>{subtitle}</Caption> : null}
      </View>
      <Row justify="flex-end" style={sideStyle}>
        <Row gap="none" onLayout={event => setEndWidth(Math.round(event.nativeEvent.layout.width))}>
          {trailing ? (
            <Row gap="sm" style={styles.trailing}>
              {trailing}
            </Row>
          ) : null}
          {actions}
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.xs},
  titles: {flex: 1},
  leading: {paddingLeft: spacing.md},
  trailing: {paddingRight: spacing.md},
});
