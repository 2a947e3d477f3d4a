import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useIsSmallScreen} from '@shared/hooks';
import {useTheme} from '@shared/theme';

export function WaveBackground() {
  const {colors, tints} = useTheme();
  // On a small screen the content reaches the waves, which would lower its contrast.
  const hasWaves = !useIsSmallScreen();
  return (
    <View aria-hidden style={[styles.background, {backgroundColor: colors.surface}]}>
      {hasWaves && (
        <Svg width="100%" height={84} viewBox="0 0 390 84" preserveAspectRatio="none">
          <Path
            d="M0 34C60-8 120 34 190 36S320-16 390 16V84H0Z"
            fill={tints.primary}
            opacity={0.7}
          />
          <Path d="M0 62C60 26 130 68 205 68S330 30 390 54V84H0Z" fill={colors.illustration} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: {position: 'absolute', inset: 0, justifyContent: 'flex-end'},
});
