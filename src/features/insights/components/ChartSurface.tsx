import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Text as SvgText, type TextProps as SvgTextProps} from 'react-native-svg';

import {Caption, Text} from '@shared/components';
import {fonts, typography, useTheme} from '@shared/theme';

import type {ChartReading} from './ChartCard';

interface ChartSurfaceProps {
  title: string;
  height: number;
  readings: ChartReading[];
  /** Shown above the chart until a reading is selected. */
  legend: ReactNode;
  getReadingIndex: (position: {x: number; y: number}, width: number) => number;
  children: (width: number, selectedIndex: number | null) => ReactNode;
}

/** An SVG as wide as its parent. Touching or dragging on it shows the reading under the finger. */
export function ChartSurface({
  title,
  height,
  readings,
  legend,
  getReadingIndex,
  children,
}: ChartSurfaceProps) {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const reading = touchedIndex === null ? undefined : readings[touchedIndex];

  function selectReading({nativeEvent}: GestureResponderEvent) {
    setTouchedIndex(getReadingIndex({x: nativeEvent.locationX, y: nativeEvent.locationY}, width));
  }

  return (
    <>
      {reading ? (
        <Caption role="status" numberOfLines={1} adjustsFontSizeToFit>
          {`${reading.label} · `}
          <Text color="text" weight="semibold">
            {reading.valueText}
          </Text>
        </Caption>
      ) : (
        legend
      )}
      <View
        accessible
        role="img"
        aria-label={t('insights.chart.description', {title})}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectReading}
        onResponderMove={selectReading}
        // The scroll view took the gesture over, so it was not meant for the chart.
        onResponderTerminate={() => setTouchedIndex(null)}
        style={[styles.surface, {height}]}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {children(width, reading ? touchedIndex : null)}
          </Svg>
        )}
      </View>
    </>
  );
}

export function AxisLabel(props: SvgTextProps) {
  const {colors} = useTheme();
  return (
    <SvgText
      fill={colors.textSecondary}
      fontFamily={fonts.regular}
      fontSize={typography.tab.fontSize}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // With box-only, locationX and locationY are relative to this view and not to an SVG shape.
  surface: {pointerEvents: 'box-only'},
});
