import {sumBy} from 'es-toolkit';
import {View} from 'react-native';

import {useEasedValue} from '@shared/hooks';
import {createStyles, radii, spacing, useTheme, type Tone} from '@shared/theme';

import {Legend, type LegendItem} from './Legend';
import {clampProgress, getProgressAccessibilityProps, type ProgressProps} from './progress';
import {Column} from '../primitives/Flex';

interface SegmentedBarProps {
  segments: (LegendItem & {value: number})[];
  /** Defaults to the sum of the values. Any remainder shows the track. */
  total?: number;
  hasLegend?: boolean;
}

function BarFill({progress, tone}: {progress: number | null; tone: Tone}) {
  const styles = useStyles();
  const {indicators} = useTheme();
  const percent = useEasedValue(clampProgress(progress)) * 100;
  if (percent === 0) {
    return null;
  }
  return <View style={[styles.fill, {width: `${percent}%`, backgroundColor: indicators[tone]}]} />;
}

export function ProgressBar({progress, label, tone = 'primary'}: ProgressProps) {
  const styles = useStyles();
  return (
    <View {...getProgressAccessibilityProps(label, progress)} style={styles.track}>
      <BarFill progress={progress} tone={tone} />
    </View>
  );
}

export function SegmentedBar({
  segments,
  total = sumBy(segments, ({value}) => value),
  hasLegend,
}: SegmentedBarProps) {
  const styles = useStyles();
  return (
    <Column>
      <View
        accessible
        role="img"
        aria-label={segments.map(({label}) => label).join(', ')}
        style={styles.track}>
        {segments.map(({value, tone}, index) => (
          <BarFill key={index} progress={value / total} tone={tone} />
        ))}
      </View>
      {hasLegend && <Legend items={segments} />}
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: {flexShrink: 1, minWidth: 3},
}));
