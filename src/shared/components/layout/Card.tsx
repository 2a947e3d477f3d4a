import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {createStyles, radii, spacing, type SpacingName} from '@shared/theme';

import type {ButtonAction} from '../buttons/Button';
import {LinkButton} from '../buttons/LinkButton';
import {Row} from '../primitives/Flex';
import {Text} from '../primitives/Text';
import {Touchable} from '../primitives/Touchable';

interface CardProps {
  title?: string;
  action?: ButtonAction;
  /** Shown at the end of the title row. */
  trailing?: ReactNode;
  /** Use outlined or inset on a surface, such as a sheet or another card. */
  variant?: 'raised' | 'outlined' | 'inset';
  padding?: SpacingName;
  gap?: SpacingName;
  isSelected?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  action,
  trailing,
  variant = 'raised',
  padding = 'lg',
  gap = 'md',
  isSelected,
  style,
  children,
  ...props
}: CardProps) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      {...props}
      aria-selected={isSelected}
      style={[
        styles.card,
        styles[variant],
        {padding: spacing[padding], gap: spacing[gap]},
        isSelected && styles.selected,
        style,
      ]}>
      {title ? (
        <Row justify="space-between" gap="sm" isWrapping>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {trailing}
          {action && <LinkButton {...action} />}
        </Row>
      ) : null}
      {children}
      {isSelected && <View style={styles.selectionBorder} />}
    </Container>
  );
}

const useStyles = createStyles(({colors, tints, shadows}) => ({
  card: {borderRadius: radii.card},
  raised: {backgroundColor: colors.surface, boxShadow: shadows.card},
  outlined: {borderWidth: 1, borderColor: colors.border},
  inset: {backgroundColor: tints.neutral},
  selected: {backgroundColor: tints.primary, borderColor: tints.primary},
  // An overlay, so that selecting a card does not move its content.
  selectionBorder: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
}));
