import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';

import {CountBadge, Icon, Text, Touchable, type IconName} from '@shared/components';
import type {ColorName} from '@shared/theme';

export const TAB_ITEM_HEIGHT = 54;

export interface TabIcons {
  active: IconName;
  inactive: IconName;
}

interface WaveTabBarItemProps {
  label: string;
  icons: TabIcons | undefined;
  badge: number | string | undefined;
  index: number;
  /** The wave's position as a fractional tab index. */
  wavePosition: Animated.Value;
  isSelected: boolean;
  onPress: () => void;
}

/** Cross-fades a grey and a white copy as the wave passes, so the tab is legible throughout. */
export function WaveTabBarItem({
  label,
  icons,
  badge,
  index,
  wavePosition,
  isSelected,
  onPress,
}: WaveTabBarItemProps) {
  const {t} = useTranslation();
  const count = Number(badge ?? 0);

  function renderLayer(icon: IconName | undefined, color: ColorName, outputRange: number[]) {
    const opacity = wavePosition.interpolate({
      inputRange: [index - 0.6, index, index + 0.6],
      outputRange,
      extrapolate: 'clamp',
    });
    return (
      <Animated.View aria-hidden style={[styles.layer, {opacity}]}>
        {icon && <Icon name={icon} size={24} color={color} />}
        <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
          {label}
        </Text>
      </Animated.View>
    );
  }

  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('common.unreadTab', {label, count}) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      {renderLayer(icons?.inactive, 'textSecondary', [1, 0, 1])}
      {renderLayer(icons?.active, 'onFill', [0, 1, 0])}
      <View style={styles.badge}>
        <CountBadge count={count} tone="danger" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {flex: 1, height: TAB_ITEM_HEIGHT},
  layer: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end'},
  badge: {position: 'absolute', top: 7, left: '58%'},
});
