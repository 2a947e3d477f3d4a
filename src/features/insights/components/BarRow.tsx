import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  Caption,
  Column,
  Icon,
  ProgressBar,
  Row,
  RowTitle,
  Text,
  Touchable,
} from '@shared/components';
import {spacing, type Tone} from '@shared/theme';

interface BarRowProps {
  title: string;
  value: string;
  /** Follows value in the secondary color. */
  valueDetail?: string;
  subtitle?: string;
  /** The bar's length, from 0 to 1. */
  ratio: number;
  tone?: Tone;
  leading?: ReactNode;
  onPress?: () => void;
}

/** One row of a horizontal bar chart. */
export function BarRow({
  title,
  value,
  valueDetail,
  subtitle,
  ratio,
  tone,
  leading,
  onPress,
}: BarRowProps) {
  return (
    <Touchable
      feedback="highlight"
      aria-label={[title, value, valueDetail, subtitle].filter(Boolean).join(', ')}
      disabled={!onPress}
      onPress={onPress}
      style={styles.row}>
      {leading}
      <Column flex={1} gap="xs">
        <Row gap="sm">
          <Column flex={1}>
            <RowTitle>{title}</RowTitle>
          </Column>
          <Text variant="title" isTabular style={styles.value}>
            {value}
          </Text>
          {valueDetail ? (
            <Caption align="right" isTabular style={styles.valueDetail}>
              {valueDetail}
            </Caption>
          ) : null}
        </Row>
        <View aria-hidden style={styles.bar}>
          <ProgressBar progress={ratio} label={title} tone={tone} />
        </View>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      <View style={styles.chevron}>
        {onPress && <Icon name="chevron-right" color="textSecondary" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: {flexShrink: 0},
  valueDetail: {flexShrink: 0, minWidth: 36},
  bar: {paddingVertical: spacing.xxs},
  chevron: {width: 24, marginHorizontal: -spacing.xs},
});
