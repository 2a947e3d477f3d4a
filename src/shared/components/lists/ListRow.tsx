import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, type Tone} from '@shared/theme';

import {IconTile} from '../display/IconTile';
import {RowTitle} from '../display/RowTitle';
import {Column, Row} from '../primitives/Flex';
import {Icon, type IconName} from '../primitives/Icon';
import {Caption} from '../primitives/Text';
import {Touchable, type TouchableProps} from '../primitives/Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-label' | 'aria-checked'
> {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Unlimited by default. */
  subtitleLineCount?: number;
  /** Shorthand for an IconTile as leading. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Follows the title on its line, such as a flag icon. */
  titleAccessory?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: ReactNode;
  /** Static content at the end of the row, such as a Badge. */
  trailing?: ReactNode;
  /** A control at the end of the row, outside the row's own touch target. */
  action?: ReactNode;
  /** Defaults to true for a pressable row that has no trailing or action. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  tone,
  leading,
  titleAccessory,
  value,
  trailing,
  action,
  hasChevron,
  isDestructive,
  isDisabled,
  ...touchableProps
}: ListRowProps) {
  const isPressable = touchableProps.onPress !== undefined;
  const isChevronVisible = hasChevron ?? (isPressable && !trailing && !action && !isDestructive);
  const contentStyle = [
    styles.content,
    Boolean(action) && styles.beforeAction,
    isDisabled && styles.disabled,
  ];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} /> : leading}
      <Column flex={1} gap="xxs">
        <RowTitle
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={3}
          accessory={titleAccessory}>
          {title}
        </RowTitle>
        {subtitle ? <Caption numberOfLines={subtitleLineCount}>{subtitle}</Caption> : null}
      </Column>
      {(value !== undefined || Boolean(trailing)) && (
        <Column gap="xs" align="flex-end" style={styles.trailing}>
          {value !== undefined && <Caption align="right">{value}</Caption>}
          {trailing}
        </Column>
      )}
      {isChevronVisible && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      )}
    </>
  );
  return (
    <Row gap="none">
      {isPressable ? (
        <Touchable
          {...touchableProps}
          feedback="highlight"
          disabled={isDisabled}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={touchableProps['aria-label']} style={contentStyle}>
          {content}
        </View>
      )}
      {action ? (
        <Row gap="sm" style={styles.action}>
          {action}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  beforeAction: {paddingRight: spacing.sm},
  disabled: {opacity: 0.5},
  trailing: {maxWidth: '45%'},
  chevron: {marginHorizontal: -spacing.xs},
  action: {paddingRight: spacing.lg},
});
