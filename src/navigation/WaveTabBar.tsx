import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useEffect, useState} from 'react';
import {Animated, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useReduceMotion} from '@shared/hooks';
import {createStyles, spacing, useTheme} from '@shared/theme';

import {TAB_ITEM_HEIGHT, WaveTabBarItem, type TabIcons} from './WaveTabBarItem';

const CREST_Y = 3;
const LABEL_CENTER_Y = 46;

interface WaveTabBarProps extends BottomTabBarProps {
  /** Keyed by route name. */
  icons: Record<string, TabIcons>;
}

/**
 * Returns a bell curve on a canvas that is 2 * tabWidth wide. It is exactly one tab wide at
 * LABEL_CENTER_Y and flares only below the labels, so it never reaches a neighboring label.
 */
function buildWavePath(tabWidth: number, height: number): string {
  const formatPoint = (tabOffset: number, y: number) => `${tabWidth * (1 + tabOffset)} ${y}`;
  const flareY = (LABEL_CENTER_Y + height) / 2;
  const flareOffset = 0.5 + (flareY - LABEL_CENTER_Y) * 0.003;
  const listSlopePoints = (direction: 1 | -1) => [
    formatPoint(direction * 0.33, CREST_Y),
    formatPoint(direction * 0.43, LABEL_CENTER_Y - 23),
    formatPoint(direction * 0.5, LABEL_CENTER_Y),
    formatPoint(direction * flareOffset, flareY),
    formatPoint(direction * 0.64, height),
    formatPoint(direction * 0.95, height),
  ];
  const [startPoint, ...leftPoints] = listSlopePoints(-1).reverse();
  const curvePoints = [...leftPoints, formatPoint(0, CREST_Y), ...listSlopePoints(1)];
  return `M${startPoint}C${curvePoints.join(' ')}Z`;
}

/** Reads each tab's label from options.title and its unread count from options.tabBarBadge. */
export function WaveTabBar({state, descriptors, navigation, insets, icons}: WaveTabBarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const isMotionReduced = useReduceMotion();
  const [wavePosition] = useState(() => new Animated.Value(state.index));
  const sidePadding = Math.max(insets.left, insets.right, spacing.xs);
  const tabWidth = (width - 2 * sidePadding) / state.routes.length;
  const height = TAB_ITEM_HEIGHT + Math.max(insets.bottom, spacing.lg);

  useEffect(() => {
    if (isMotionReduced) {
      wavePosition.setValue(state.index);
      return;
    }
    const animation = Animated.spring(wavePosition, {
      toValue: state.index,
      stiffness: 260,
      damping: 26,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [state.index, isMotionReduced, wavePosition]);

  function selectTab({key, name, params}: (typeof state.routes)[number]) {
    const event = navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    if (!event.defaultPrevented) {
      navigation.navigate(name, params);
    }
  }

  const waveStyle = {
    left: sidePadding - tabWidth / 2,
    transform: [{translateX: Animated.multiply(wavePosition, tabWidth)}],
  };
  return (
    <View style={styles.bar}>
      <Animated.View aria-hidden style={[styles.wave, waveStyle]}>
        <Svg width={2 * tabWidth} height={height}>
          <Path d={buildWavePath(tabWidth, height)} fill={colors.primaryFill} />
        </Svg>
      </Animated.View>
      <View role="tablist" style={[styles.tabs, {height, paddingHorizontal: sidePadding}]}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          return (
            <WaveTabBarItem
              key={route.key}
              label={options?.title ?? route.name}
              badge={options?.tabBarBadge}
              icons={icons[route.name]}
              index={index}
              wavePosition={wavePosition}
              isSelected={index === state.index}
              onPress={() => selectTab(route)}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  wave: {position: 'absolute', top: 0},
  tabs: {flexDirection: 'row'},
}));
