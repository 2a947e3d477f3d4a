import {View} from 'react-native';

import {createStyles, radii, spacing, useTheme, type Tone} from '@shared/theme';

import {StatusDot} from './StatusDot';
import {Column, Row} from '../primitives/Flex';
import {Icon, type IconName} from '../primitives/Icon';
import {Caption, Text} from '../primitives/Text';

export interface TimelineItem {
  title: string;
  subtitle?: string;
  time?: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconName;
}

export function Timeline({items}: {items: TimelineItem[]}) {
  const styles = useStyles();
  const {tints} = useTheme();
  return (
    <View role="list">
      {items.map(({title, subtitle, time, tone = 'primary', icon}, index) => {
        const hasNextItem = index < items.length - 1;
        return (
          <Row key={index} accessible role="listitem" align="stretch">
            <Column gap="none" align="center">
              <View style={[styles.marker, {backgroundColor: tints[tone]}]}>
                {icon ? (
                  <Icon name={icon} size={16} color={tone} />
                ) : (
                  <StatusDot tone={tone} size={10} />
                )}
              </View>
              {hasNextItem && <View style={styles.connector} />}
            </Column>
            <Row flex={1} align="flex-start" style={[styles.content, hasNextItem && styles.spaced]}>
              <Column flex={1} gap="xxs">
                <Text variant="title">{title}</Text>
                {subtitle ? <Caption>{subtitle}</Caption> : null}
              </Column>
              <Caption isTabular>{time}</Caption>
            </Row>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  connector: {flex: 1, width: 2, marginVertical: spacing.xxs, backgroundColor: colors.border},
  content: {paddingTop: spacing.xs},
  spaced: {paddingBottom: spacing.lg},
}));
