import {clamp, range} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {SECOND_MS} from '@domain';
import {useTheme} from '@shared/theme';
import {formatDuration} from '@shared/utils';

const HEIGHT = 52;
const CENTER_Y = 31;
const MAX_BAR_HEIGHT = 36;
const BAR_PITCH = 5.5;
const MARKER_RADIUS = 4;
const BAR_PROPS = {strokeWidth: 3, strokeLinecap: 'round'} as const;

export const SKIP_DURATION_MS = 10 * SECOND_MS;

export interface WaveformProps {
  positionMs: number;
  durationMs: number;
  /** Amplitudes from 0 to 1 at even intervals. Without them the waveform is a flat track. */
  peaks?: readonly number[];
  /** Offsets in milliseconds that are marked with a dot, such as keyword hits. */
  markerTimes?: readonly number[];
  onSeek: (positionMs: number) => void;
}

/** Resamples peaks to barCount bars, keeping the loudest peak of each. */
function buildBarPaths(peaks: readonly number[], barCount: number): string[] {
  const peaksPerBar = peaks.length / barCount;
  return range(barCount).map(index => {
    const barPeaks = peaks.slice(
      Math.floor(index * peaksPerBar),
      Math.ceil((index + 1) * peaksPerBar),
    );
    const height = Math.max(1, Math.max(0, ...barPeaks) * MAX_BAR_HEIGHT);
    return `M${(index + 0.5) * BAR_PITCH} ${CENTER_Y - height / 2}v${height}`;
  });
}

/** Follows a drag and seeks on release. */
export function Waveform({
  positionMs,
  durationMs,
  peaks = [],
  markerTimes = [],
  onSeek,
}: WaveformProps) {
  const {t} = useTranslation();
  const {colors, indicators} = useTheme();
  const [width, setWidth] = useState(1);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const getRatio = (timeMs: number) => (durationMs > 0 ? clamp(timeMs / durationMs, 0, 1) : 0);
  const getTouchTime = ({nativeEvent}: GestureResponderEvent) =>
    (nativeEvent.locationX / width) * durationMs;
  const barPaths = buildBarPaths(peaks, Math.floor(width / BAR_PITCH));
  const playedBarCount = Math.round(getRatio(dragPositionMs ?? positionMs) * barPaths.length);

  return (
    <View
      accessible
      role="slider"
      aria-label={t('common.player.position')}
      aria-valuetext={formatDuration(positionMs / SECOND_MS)}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent}) =>
        onSeek(positionMs + (nativeEvent.actionName === 'increment' ? 1 : -1) * SKIP_DURATION_MS)
      }
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={event => setDragPositionMs(getTouchTime(event))}
      onResponderTerminate={() => setDragPositionMs(null)}
      onResponderRelease={event => {
        setDragPositionMs(null);
        onSeek(getTouchTime(event));
      }}
      style={styles.waveform}>
      <Svg width="100%" height={HEIGHT}>
        <Path
          d={barPaths.slice(0, playedBarCount).join('')}
          stroke={indicators.primary}
          {...BAR_PROPS}
        />
        <Path d={barPaths.slice(playedBarCount).join('')} stroke={colors.disabled} {...BAR_PROPS} />
        {markerTimes.map((timeMs, index) => (
          <Circle
            key={index}
            cx={clamp(getRatio(timeMs) * width, MARKER_RADIUS, width - MARKER_RADIUS)}
            cy={MARKER_RADIUS}
            r={MARKER_RADIUS}
            fill={indicators.warning}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // box-only keeps locationX relative to this view.
  waveform: {pointerEvents: 'box-only'},
});
