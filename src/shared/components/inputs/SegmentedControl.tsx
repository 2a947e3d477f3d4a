import {View} from 'react-native';

import {COMPACT_MAX_FONT_SCALE, createStyles, radii, spacing, type Tone} from '@shared/theme';

import {StatusDot} from '../display/StatusDot';
import {Text} from '../primitives/Text';
import {getHitSlop, Touchable} from '../primitives/Touchable';

const SEGMENT_HEIGHT = 34;
const TRACK_PADDING = 3;
/** More segments than this are sized by their labels, so that they fit a narrow screen. */
const MAX_EQUAL_SEGMENT_COUNT = 3;
const HIT_SLOP = {top: getHitSlop(SEGMENT_HEIGHT), bottom: getHitSlop(SEGMENT_HEIGHT)};

export interface SegmentedControlProps<Value> {
  /** Read by screen readers and not drawn. */
  label: string;
  options: readonly {value: Value; label: string; dotTone?: Tone}[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** "tab" switches between views and "radio" sets a value. */
  role?: 'tab' | 'radio';
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  isDisabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const hasEqualWidths = options.length <= MAX_EQUAL_SEGMENT_COUNT;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, isDisabled && styles.disabled]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? {'aria-selected': isSelected} : {'aria-checked': isSelected})}
            disabled={isDisabled}
            hitSlop={HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasEqualWidths && styles.equalWidth,
              isSelected && styles.selected,
            ]}>
            {option.dotTone && <StatusDot tone={option.dotTone} />}
            <Text
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.input,
    backgroundColor: colors.track,
  },
  disabled: {opacity: 0.6},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: SEGMENT_HEIGHT,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.input - TRACK_PADDING,
  },
  equalWidth: {flexBasis: 0},
  selected: {backgroundColor: colors.thumb, boxShadow: shadows.thumb},
}));
